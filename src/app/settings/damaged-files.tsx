import type { ReactNode } from "react";
import { deleteSetAside } from "@/actions/recovery/deleteSetAside";
import { WorkCard } from "@/components/backup/WorkCard";
import { WorkFailure } from "@/components/backup/WorkFailure";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { describeExport, describeSetAside } from "@/domain/setAside";
import { useCloseScreen } from "@/hooks/navigation";
import { useExportSetAside, useSetAside } from "@/hooks/setAside";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";

export default function DamagedFiles(): ReactNode {
  return (
    <LoadedPage query={useSetAside()} noun="set of files">
      {(journals) => (
        <Page overline="Your data" title="Damaged files">
          <ScrollBody>
            <Choices holdings={describeSetAside(journals)} />
          </ScrollBody>
        </Page>
      )}
    </LoadedPage>
  );
}

function Choices({ holdings }: { holdings: string }): ReactNode {
  const { work, exported, start } = useExportSetAside();
  const remove = useAction(deleteSetAside);
  const close = useCloseScreen();
  if (work.step) return <WorkCard title="Exporting the files" work={work} />;
  return (
    <>
      {work.failure !== null && <WorkFailure message={work.failure} />}
      {exported && (
        <Notice icon="checkmark-outline" title="Exported" message={describeExport(exported)} />
      )}
      <Card>
        <Text variant="heading">{holdings}</Text>
        <Text color="secondary">
          They were set aside when your journal was damaged. The photos are ordinary pictures, and
          someone who knows SQLite databases may be able to rescue the words.
        </Text>
        <Text color="secondary">
          Anyone who can open an exported copy can read it, and a cloud folder would upload it.
        </Text>
      </Card>
      <Button label="Export as a readable copy" onPress={start} />
      <DeleteButton
        noun="damaged journal"
        consequence="Its files and photos are deleted from this phone for good. The journal that you use now stays as it is."
        action={remove}
        onDone={close}
      />
    </>
  );
}
