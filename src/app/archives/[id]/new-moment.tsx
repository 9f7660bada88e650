import type { ReactNode } from "react";
import { addMoment } from "@/actions/archives/archiveMoments";
import { MomentForm } from "@/components/archives/MomentForm";
import { LoadedPage } from "@/components/common/Loaded";
import { useArchive } from "@/hooks/archives";
import { useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";

export default function NewMoment(): ReactNode {
  const add = useAction(addMoment);
  return (
    <LoadedPage query={useArchive(useRouteId())} noun="archive">
      {({ id }) => <MomentForm save={(details) => add(id, details)} />}
    </LoadedPage>
  );
}
