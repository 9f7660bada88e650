import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { exportSetAside } from "@/actions/recovery/exportSetAside";
import type { SetAsideJournal } from "@/services/setAside";
import { useServices } from "@/state/ServicesProvider";
import { type LongWork, useLongWork } from "./backup/useLongWork";
import { useScreenScope } from "./useJournalQuery";
import { usePickFolder } from "./usePickFolder";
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

interface Exporting {
  work: LongWork;
  exported: { unreadable: number } | null;
  start: () => Promise<void>;
}

export function useExportSetAside(): Exporting {
  const services = useServices();
  const pickFolder = usePickFolder();
  const work = useLongWork();
  const [exported, setExported] = useState<Exporting["exported"]>(null);
  useStayWhile(work.step !== null);

  async function start(): Promise<void> {
    const place = await pickFolder();
    if (!place) return;
    setExported(null);
    work.start(async (onStep) => setExported(await exportSetAside(services, place, onStep)));
  }

  return { work, exported, start };
}
