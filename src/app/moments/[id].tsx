import type { ReactNode } from "react";
import { editMoment } from "@/actions/archives/archiveMoments";
import { MomentForm } from "@/components/archives/MomentForm";
import { LoadedPage } from "@/components/common/Loaded";
import { useArchiveMoment } from "@/hooks/archives";
import { useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";

export default function EditMoment(): ReactNode {
  const edit = useAction(editMoment);
  return (
    <LoadedPage query={useArchiveMoment(useRouteId())} noun="moment">
      {(moment) => <MomentForm saved={moment} save={(details) => edit(moment.id, details)} />}
    </LoadedPage>
  );
}
