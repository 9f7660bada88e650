import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Company, Reunion } from "@/domain/lookBack/lookBack";
import type { Face } from "@/domain/reports/bond";
import { warmthWord } from "@/domain/reports/phrases";
import { capitalized, counted, formatMonthDay, formatSpan, formatTenths } from "@/domain/wording";
import { space } from "@/theme/metrics";
import { RowCard } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Avatar } from "../people/Avatar";
import { Bar } from "../reports/Bar";

export function MostOften({ company }: { company: Company[] }): ReactNode {
  const most = company[0]?.contacts ?? 1;
  return (
    <PeopleSection
      title="Most often"
      people={company}
      figureOf={({ contacts }) => counted(contacts, "time")}
    >
      {({ contacts }) => (
        <View style={styles.bar}>
          <Bar share={contacts / most} color="distant" />
        </View>
      )}
    </PeopleSection>
  );
}

export function Warmest({ company }: { company: Company[] }): ReactNode {
  return (
    <PeopleSection title="Felt warmest" people={company}>
      {({ meanWarmth, contacts }) => (
        <Text variant="caption">
          {capitalized(warmthWord(meanWarmth))} ({formatTenths(meanWarmth)}) over{" "}
          {counted(contacts, "contact")}
        </Text>
      )}
    </PeopleSection>
  );
}

export function FoundAgain({ reunions }: { reunions: Reunion[] }): ReactNode {
  return (
    <PeopleSection title="Found again" people={reunions}>
      {({ day, gapDays }) => (
        <Text variant="caption">
          On {formatMonthDay(day)}, after {formatSpan(gapDays)}
        </Text>
      )}
    </PeopleSection>
  );
}

interface Props<Person> {
  title: string;
  people: Person[];
  figureOf?: (person: Person) => string;
  /** What stands beneath a name. */
  children: (person: Person) => ReactNode;
}

function PeopleSection<Person extends Face>({
  title,
  people,
  figureOf,
  children,
}: Props<Person>): ReactNode {
  if (people.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {people.map((person) => (
          <Touchable key={person.id} onPress={() => router.navigate(`/people/${person.id}`)}>
            <Row style={styles.row}>
              <Avatar person={person} size={40} />
              <Column gap="none" grow>
                <Row gap="none" wrap style={styles.spread}>
                  <Text variant="rowTitle" numberOfLines={2}>
                    {person.name}
                  </Text>
                  {figureOf && <Text variant="caption">{figureOf(person)}</Text>}
                </Row>
                {children(person)}
              </Column>
            </Row>
          </Touchable>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
  spread: { justifyContent: "space-between", columnGap: space.small },
  bar: { marginTop: space.tiny },
});
