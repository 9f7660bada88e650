import type { ReactNode } from "react";
import { counted } from "@/domain/wording";
import { TextButton } from "@/ui/Button";

const AT_A_TIME = 40;

interface Props {
  shown: number;
  total: number;
  onShow: (count: number) => void;
}

/** Lengthens a list whose rows are all drawn at once, where a thousand would freeze the screen. */
export function MoreItems({ shown, total, onShow }: Props): ReactNode {
  const more = Math.min(total - shown, AT_A_TIME);
  return (
    <TextButton label={`Show ${counted(more, "more item")}`} onPress={() => onShow(shown + more)} />
  );
}
