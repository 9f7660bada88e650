import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { goBack, useRouteId } from "@/hooks/navigation";
import { usePhotosBeside } from "@/hooks/photos";

export default function ViewPhoto(): ReactNode {
  const id = useRouteId();
  return (
    <LoadedPage query={usePhotosBeside(id)} noun="photo">
      {(photos) =>
        photos.length > 0 ? <PhotoViewer photos={photos} startId={id} /> : <NoneLeft />
      }
    </LoadedPage>
  );
}

function NoneLeft(): ReactNode {
  useFocusEffect(goBack);
  return null;
}
