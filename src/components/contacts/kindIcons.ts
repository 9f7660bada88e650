import type { ContactKind } from "@/domain/contacts";
import type { IconName } from "@/ui/Icon";

export const kindIcons: Record<ContactKind, IconName> = {
  call: "call-outline",
  message: "chatbubble-outline",
  visit: "cafe-outline",
  letter: "mail-outline",
  other: "sparkles-outline",
};
