import type { ReactNode } from "react";
import { LoadedPage, NotFoundPage } from "@/components/common/Loaded";
import { Slideshow } from "@/components/photos/Slideshow";
import { useDatedSlides, useRoutePeriod } from "@/hooks/lookBack";

export default function PeriodSlideshow(): ReactNode {
  return (
    <LoadedPage query={useDatedSlides(useRoutePeriod())} noun="slideshow">
      {(show) =>
        show.photos.length > 0 ? (
          <Slideshow {...show} />
        ) : (
          <NotFoundPage message="There are no photos from then to play." />
        )
      }
    </LoadedPage>
  );
}
