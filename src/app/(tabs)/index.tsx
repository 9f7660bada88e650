import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { PeopleList } from "@/components/people/PeopleList";
import { formatWeekdayDate } from "@/domain/wording";
import { usePersonEntries } from "@/hooks/people";
import { useDeviceState, useSettings } from "@/hooks/settings";
import { togetherWith } from "@/hooks/useJournalQuery";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { FloatingAdd } from "@/ui/FloatingAdd";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TabBody } from "@/ui/TabBody";

const addPerson = (): void => router.navigate("/people/new");

export default function PeopleTab(): ReactNode {
  const query = togetherWith(usePersonEntries(), [useSettings()]);
  const deviceState = useDeviceState();
  const hasPeople = Boolean(query.data?.length);
  return (
    <Screen
      overline={formatWeekdayDate(useToday())}
      title="People"
      trailing={
        hasPeople && (
          <IconButton
            icon="search-outline"
            label="Search"
            onPress={() => router.navigate("/search")}
          />
        )
      }
    >
      <Loaded query={query}>
        {(people) =>
          hasPeople ? (
            <Loaded query={deviceState}>
              {({ peopleOrder }) => <PeopleList people={people} order={peopleOrder} />}
            </Loaded>
          ) : (
            <NoPeople />
          )
        }
      </Loaded>
      {hasPeople && <FloatingAdd label="Add a person" onPress={addPerson} />}
    </Screen>
  );
}

function NoPeople(): ReactNode {
  return (
    <TabBody>
      <Notice
        icon="people-outline"
        title="Add someone who matters"
        message="Start with one person you would like to stay close to."
      >
        <Button label="Add a person" icon="add" onPress={addPerson} />
      </Notice>
    </TabBody>
  );
}
