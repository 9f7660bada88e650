import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatNumber } from "@/domain/wording";
import { useRecentContacts } from "@/hooks/contacts";
import { TextButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { Loaded } from "../common/Loaded";
import { NextTimeItems } from "../trackers/NextTimeItems";
import { ContactRow, LastTimeRow } from "./ContactRow";
import { NoContacts } from "./NoContacts";

/** The section of a person's page: last time, what to ask next time, and a few more contacts. */
export function Timeline({ personId }: { personId: string }): ReactNode {
  const query = useRecentContacts(personId);
  const total = query.data?.total ?? 0;
  return (
    <Section
      title="Timeline"
      action={
        total > 1 && (
          <TextButton
            label={`Show all ${formatNumber(total)}`}
            spokenLabel={`Show all ${formatNumber(total)} contacts`}
            onPress={() => router.navigate(`/people/${personId}/timeline`)}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ lastTime, others }) => (
          <RowCard>
            <View>
              {lastTime ? <LastTimeRow contact={lastTime} /> : <NoContacts />}
              <NextTimeItems personId={personId} />
            </View>
            {others.map((contact) => (
              <ContactRow key={contact.id} contact={contact} isBrief />
            ))}
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}
