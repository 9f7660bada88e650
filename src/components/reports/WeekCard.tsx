import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Face } from "@/domain/reports/bond";
import type { Quotes } from "@/domain/reports/moments";
import { someNames } from "@/domain/reports/names";
import { nameOfDay } from "@/domain/reports/phrases";
import type { Summary } from "@/domain/reports/summary";
import { capitalized, counted } from "@/domain/wording";
import { useToday } from "@/state/now";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { Avatar } from "../people/Avatar";
import { MomentQuote } from "./MomentQuote";

const MOST_FACES = 4;

export function WeekCard({ summary }: { summary: Summary & Quotes }): ReactNode {
  const { week, moment, tryNext, lastTalkedAbout } = summary;
  const styles = useStyles();
  const today = useToday();
  return (
    <Card>
      <Text variant="overline" role="heading">
        The last 7 days
      </Text>
      {week.reached > 0 ? <Reached {...week} /> : <QuietWeek summary={summary} />}
      {moment && (
        <MomentQuote
          moment={moment}
          when={capitalized(nameOfDay(Math.min(moment.day, today), today))}
        />
      )}
      {tryNext && (
        <View style={styles.next}>
          <ListRow
            leading={<Avatar person={tryNext.person} size={40} />}
            title={`Perhaps ${tryNext.person.name} next`}
            detail={lastTalkedAbout ? `“${lastTalkedAbout}”` : (tryNext.concern ?? undefined)}
            detailLines={2}
            trailing={<Icon name="chevron-forward" size={18} color="caption" />}
            onPress={() => router.navigate(`/people/${tryNext.person.id}`)}
          />
        </View>
      )}
    </Card>
  );
}

function Reached({ reached, faces }: Summary["week"]): ReactNode {
  const whom = (reached === 1 && faces[0]?.name) || counted(reached, "person", "people");
  return (
    <Row wrap>
      <Text variant="heading" style={useStyles().reached}>
        {`In touch with\n${whom}`}
      </Text>
      {faces.length > 0 && <Faces faces={faces} />}
    </Row>
  );
}

function Faces({ faces }: { faces: Face[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" accessible role="img" aria-label={someNames(faces.map(({ name }) => name))}>
      {faces.slice(0, MOST_FACES).map((face, index) => (
        <View key={face.id} style={[styles.face, index > 0 && styles.overlapping]}>
          <Avatar person={face} size={40} />
        </View>
      ))}
    </Row>
  );
}

function QuietWeek({ summary }: { summary: Summary }): ReactNode {
  const { needAttention, noContactYet, everyoneElse } = summary;
  const hasSomeoneToAsk = needAttention.length + noContactYet.length + everyoneElse.length > 0;
  return (
    <>
      <Column gap="tiny">
        <Text variant="heading">A quiet week in your journal</Text>
        <Text color="secondary">
          {hasSomeoneToAsk
            ? "Some weeks are. If you did see or hear from someone, it takes a moment to add."
            : "Everyone’s reminders are paused, so nothing here asks anything of you."}
        </Text>
      </Column>
      {hasSomeoneToAsk && (
        <Button label="Catch up" emphasis="quiet" onPress={() => router.navigate("/catch-up")} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // Too narrow for its words, it sends the faces to a line of their own.
  reached: { flexGrow: 1, flexBasis: 130 },
  face: { borderWidth: 2, borderColor: colors.raised, borderRadius: radius.round },
  overlapping: { marginStart: -10 },
  next: { borderTopWidth: 1, borderTopColor: colors.line, marginBottom: -space.gap },
}));
