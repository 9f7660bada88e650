import { type ReactNode, useState } from "react";
import { KeyDatesStep } from "@/components/archives/KeyDatesStep";
import { MomentsStep } from "@/components/archives/MomentsStep";
import { WithHoldings } from "@/components/archives/WithHoldings";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { useArchive } from "@/hooks/archives";
import { useCloseScreen, useRouteId } from "@/hooks/navigation";
import { Button } from "@/ui/Button";
import { optionsOf } from "@/ui/options";
import { ScrollBody } from "@/ui/ScrollBody";
import { Segments } from "@/ui/Segments";

const PARTS = optionsOf({ moments: "Moments", dates: "Key dates" });

/** It is not the editor, whose Done would also apply a waiting edit of the letter, unseen. */
export default function AddToStory(): ReactNode {
  const [part, setPart] = useState<"moments" | "dates">("moments");
  const close = useCloseScreen();
  return (
    <LoadedPage query={useArchive(useRouteId())} noun="archive">
      {(archive) => (
        <Page overline={archive.title} title="Add to the story">
          <ScrollBody key={part} footer={<Button label="Done" onPress={close} />}>
            <Segments label="Part" options={PARTS} value={part} onChange={setPart} />
            {part === "dates" ? (
              <KeyDatesStep archive={archive} />
            ) : (
              <WithHoldings archive={archive}>{(held) => <MomentsStep {...held} />}</WithHoldings>
            )}
          </ScrollBody>
        </Page>
      )}
    </LoadedPage>
  );
}
