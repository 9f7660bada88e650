import type { Services } from "@/services/services";

export function deleteSetAside({ setAside }: Services): Promise<void> {
  return setAside.clear();
}
