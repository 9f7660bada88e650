import { type ReactNode, useState } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { PartChoices } from "@/components/pdf/PartChoices";
import { PdfSaved } from "@/components/pdf/PdfSaved";
import { PdfWorking } from "@/components/pdf/PdfWorking";
import { DEFAULT_CHOICE, type Keepsake } from "@/domain/keepsake";
import { paperFor } from "@/domain/paper";
import { useRouteId } from "@/hooks/navigation";
import { useKeepsake, useSavePdf } from "@/hooks/pdf";
import { useServices } from "@/state/ServicesProvider";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";

export default function SaveAsPdf(): ReactNode {
  const archiveId = useRouteId();
  return (
    <LoadedPage query={useKeepsake(archiveId)} noun="archive">
      {(keepsake) => <PdfForm archiveId={archiveId} keepsake={keepsake} />}
    </LoadedPage>
  );
}

function PdfForm({ archiveId, keepsake }: { archiveId: string; keepsake: Keepsake }): ReactNode {
  const paper = paperFor(useServices().printer.region());
  const [choice, setChoice] = useState(DEFAULT_CHOICE);
  const { phase, start } = useSavePdf(archiveId);
  const isChoosing = phase.name === "choosing";
  return (
    <Page overline={keepsake.title} title="Save as a PDF">
      <ScrollBody
        footer={isChoosing && <Button label="Choose where to save" onPress={() => start(choice)} />}
      >
        {isChoosing && (
          <>
            <PartChoices keepsake={keepsake} choice={choice} onChange={setChoice} />
            <Text variant="caption">
              It is made on this phone, for {paper.name} paper. Anyone who has the file can read it.
            </Text>
          </>
        )}
        {phase.name === "working" && <PdfWorking progress={phase.progress} />}
        {phase.name === "saved" && <PdfSaved {...phase.pdf} />}
      </ScrollBody>
    </Page>
  );
}
