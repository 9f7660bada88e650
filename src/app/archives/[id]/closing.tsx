import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ClosingForm } from "@/components/archives/ClosingForm";
import { LoadedPage, NotFoundPage } from "@/components/common/Loaded";
import { itemAt, wasLeftOpen } from "@/domain/archiveSnapshots";
import { useArchive } from "@/hooks/archives";

export default function ClosingPage(): ReactNode {
  const params = useLocalSearchParams<{ id: string; tracker: string; item: string }>();
  const place = { tracker: Number(params.tracker), item: Number(params.item) };
  return (
    <LoadedPage query={useArchive(params.id)} noun="archive">
      {(archive) => {
        const item = itemAt(archive.trackerSnapshot, place);
        return item && wasLeftOpen(item) ? (
          <ClosingForm archive={archive} item={item} />
        ) : (
          <NotFoundPage message="This archive has no such open item." />
        );
      }}
    </LoadedPage>
  );
}
