import type { ReactNode } from "react";
import { ArchiveEditor } from "@/components/archives/ArchiveEditor";
import { DraftWriter } from "@/components/archives/DraftWriter";
import { LoadedPage } from "@/components/common/Loaded";
import { useArchive } from "@/hooks/archives";
import { useRouteId } from "@/hooks/navigation";

export default function WriteArchive(): ReactNode {
  return (
    <LoadedPage query={useArchive(useRouteId())} noun="archive">
      {(archive) =>
        archive.finishedAt ? <ArchiveEditor archive={archive} /> : <DraftWriter archive={archive} />
      }
    </LoadedPage>
  );
}
