import type { ReactNode } from "react";
import { LoadedPage, NotFoundPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { PhotoOrder } from "@/components/photos/PhotoOrder";
import { useRouteId } from "@/hooks/navigation";
import { usePhotos } from "@/hooks/photos";

export default function OrderPhotos(): ReactNode {
  const archiveId = useRouteId();
  return (
    <LoadedPage query={usePhotos(archiveId)} noun="archive">
      {(photos) =>
        photos.length > 0 ? (
          <Page overline="Photos" title="Put in order">
            <PhotoOrder archiveId={archiveId} photos={photos} />
          </Page>
        ) : (
          <NotFoundPage message="There are no photos to put in order." />
        )
      }
    </LoadedPage>
  );
}
