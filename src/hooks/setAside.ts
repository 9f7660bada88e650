import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { exportSetAside } from "@/actions/recovery/exportSetAside";
import type { Progress } from "@/domain/progress";
import type { SetAsideJournal } from "@/services/setAside";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";
import { useScreenScope } from "./useJournalQuery";
import { usePickFolder } from "./usePickFolder";
import { useStayAwake } from "./useStayAwake";
import { useStayWhile } from "./useStayWhile";

/** Its data is null when nothing is set aside. */
export function useSetAside(): UseQueryResult<SetAsideJournal[] | null> {
  const { setAside } = useServices();
  return useQuery({
    ...useScreenScope(["set-aside"]),
    queryFn: () => setAside.list(),
    select: (journals) => (journals.length > 0 ? journals : null),
  });
}

export function useExportSetAside(): { progress: Progress | null; start: () => Promise<void> } {
  const pickFolder = usePickFolder();
  const exportTo = useAction(exportSetAside);
  const [progress, setProgress] = useState<Progress | null>(null);
  useStayWhile(progress !== null);
  useStayAwake(progress !== null);

  async function start(): Promise<void> {
    const place = await pickFolder();
    if (!place) return;
    const outcome = await exportTo(place, setProgress);
    setProgress(null);
    if (outcome.ok) showToast("Exported. The folder’s name starts with “Stillnear damaged files”.");
  }

  return { progress, start };
}
