import type { ReactNode } from "react";
import { changeStage } from "@/actions/people/changeStage";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { type Stage, stageLabels, stageMeanings } from "@/domain/people";
import { useCloseScreen, useRouteId } from "@/hooks/navigation";
import { usePerson } from "@/hooks/people";
import { useAction } from "@/hooks/useAction";
import { ChoiceList } from "@/ui/ChoiceList";
import { optionsOf } from "@/ui/options";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";

const OPTIONS = optionsOf(stageLabels, stageMeanings);

export default function ChangeStage(): ReactNode {
  const id = useRouteId();
  const saveChange = useAction(changeStage);
  const close = useCloseScreen();

  async function choose(stage: Stage): Promise<void> {
    if ((await saveChange(id, stage)).ok) close();
  }

  return (
    <LoadedPage query={usePerson(id)} noun="person">
      {(person) => (
        <Page overline={person.name} title="Change stage">
          <ScrollBody>
            <Text color="secondary">
              Where does this relationship stand? You can change it again at any time.
            </Text>
            <ChoiceList label="Stage" options={OPTIONS} value={person.stage} onChange={choose} />
          </ScrollBody>
        </Page>
      )}
    </LoadedPage>
  );
}
