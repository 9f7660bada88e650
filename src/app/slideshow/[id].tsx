import type { ReactNode } from "react";
import { LoadedPage, NotFoundPage } from "@/components/common/Loaded";
import { Slideshow } from "@/components/photos/Slideshow";
import { useRouteId } from "@/hooks/navigation";
import { useSlides } from "@/hooks/photos";

export default function SlideshowPage(): ReactNode {
  return (
    <LoadedPage query={useSlides(useRouteId())} noun="slideshow">
      {(show) =>
        show.photos.length > 0 ? (
          <Slideshow {...show} />
        ) : (
          <NotFoundPage message="There are no photos to play." />
        )
      }
    </LoadedPage>
  );
}
