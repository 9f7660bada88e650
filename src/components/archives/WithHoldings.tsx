import type { ReactNode } from "react";
import { type Defaults, defaultsToTake, type Holdings } from "@/domain/archiveDefaults";
import type { Archive } from "@/domain/archives";
import { useHoldings } from "@/hooks/archives";
import { useToday } from "@/state/now";
import { Loaded } from "../common/Loaded";

export interface ArchiveContents {
  archive: Archive;
  holdings: Holdings;
  defaults: Defaults;
}

interface Props {
  archive: Archive;
  children: (contents: ArchiveContents) => ReactNode;
}

/** Reads what an archive holds, and what finishing it would add. */
export function WithHoldings({ archive, children }: Props): ReactNode {
  const today = useToday();
  return (
    <Loaded query={useHoldings(archive)}>
      {(holdings) =>
        children({ archive, holdings, defaults: defaultsToTake(archive, holdings, today) })
      }
    </Loaded>
  );
}
