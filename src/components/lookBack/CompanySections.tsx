import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { warmthLabels } from "@/domain/contacts";
import {
  type Companion,
  type Company,
  type Reunion,
  roundedWarmth,
} from "@/domain/lookBack/lookBack";
import { counted, formatMonthDay, formatSpan, formatTenths } from "@/domain/wording";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { RowCard } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Avatar } from "../people/Avatar";

export function MostOften({ company }: { company: Company[] }): ReactNode {
  const styles = useStyles();
  const most = company[0]?.contacts ?? 1;
  return (
    <PeopleSection
      title="Most often"
      people={company}
      figureOf={({ contacts }) => counted(contacts, "time")}
    >
      {({ contacts }) => (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * contacts) / most}%` }]} />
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
          {warmthLabels[roundedWarmth(meanWarmth)]}, {formatTenths(meanWarmth)} over{" "}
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

function PeopleSection<Person extends Companion>({
  title,
  people,
  figureOf,
  children,
}: Props<Person>): ReactNode {
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {people.map((person) => (
          <Touchable key={person.id} onPress={() => router.navigate(`/people/${person.id}`)}>
            <Row style={styles.row}>
              <Avatar person={person} size={40} />
              <Column gap="none" grow>
                <Row gap="small" style={styles.spread}>
                  <Text variant="rowTitle" numberOfLines={2}>
                    {person.name}
                  </Text>
                  {figureOf && (
                    <Text variant="caption" style={styles.figure}>
                      {figureOf(person)}
                    </Text>
                  )}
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

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.gap },
  spread: { justifyContent: "space-between" },
  figure: { flexShrink: 0 },
  track: { marginTop: space.tiny, borderRadius: radius.round, backgroundColor: colors.line },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.warmth5 },
}));
