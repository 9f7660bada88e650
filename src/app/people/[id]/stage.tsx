import type { ReactNode } from "react";
import { changeStage } from "@/actions/people/changeStage";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { stageLabels, stageMeanings } from "@/domain/people";
import { useCloseScreen, useRouteId } from "@/hooks/navigation";
import { usePerson, useSetSpace } from "@/hooks/people";
import { type Outcome, useAction } from "@/hooks/useAction";
import { RowCard } from "@/ui/Card";
import { ChoiceList } from "@/ui/ChoiceList";
import { optionsOf } from "@/ui/options";
import { ScrollBody } from "@/ui/ScrollBody";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

const OPTIONS = optionsOf(stageLabels, stageMeanings);

export default function ChangeStage(): ReactNode {
  const id = useRouteId();
  const saveChange = useAction(changeStage);
  const setSpace = useSetSpace(id);
  const close = useCloseScreen();

  async function closeAfter(saving: Promise<Outcome<void>>): Promise<void> {
    if ((await saving).ok) close();
  }

  return (
    <LoadedPage query={usePerson(id)} noun="person">
      {(person) => (
        <Page overline={person.name} title="Change stage">
          <ScrollBody>
            <Text color="secondary">
              Where does this relationship stand? You can change it again at any time.
            </Text>
            <ChoiceList
              label="Stage"
              options={OPTIONS}
              value={person.stage}
              onChange={(stage) => closeAfter(saveChange(id, stage))}
            />
            {person.stage !== "farewell" && (
              <>
                <RowCard>
                  <SwitchRow
                    icon="moon-outline"
                    title="Take some space"
                    detail="Until you end it"
                    value={person.isTakingSpace}
                    onChange={(isTaking) => closeAfter(setSpace(isTaking))}
                  />
                </RowCard>
                <Text variant="caption">
                  While you take space, you get no reminders, notes or suggestions about them. Their
                  stage stays as it is, and the list says only “Reminders paused”.
                </Text>
              </>
            )}
          </ScrollBody>
        </Page>
      )}
    </LoadedPage>
  );
}
