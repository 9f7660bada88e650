import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The card for an empty, failed or not-found state. */
export function Notice({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.emblem}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingTop: space.wide, paddingBottom: space.screen, paddingHorizontal: space.screen },
  emblem: {
    width: 64,
    height: 64,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.washLilac,
  },
}));
