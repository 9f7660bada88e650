import type { ReactNode } from "react";
import { View } from "react-native";
import { space, touchSize } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeadingProps {
  title: string;
  count?: number | undefined;
  /** A `TextButton`. */
  action?: ReactNode;
}

export function SectionHeading({ title, count, action }: HeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="small" wrap={Boolean(action)} style={styles.heading}>
      <Text
        variant="overline"
        role="heading"
        aria-label={count === undefined ? title : `${title}, ${count}`}
      >
        {title}
      </Text>
      <View style={styles.rule} />
      {count !== undefined && (
        <Text variant="link" color="secondary" aria-hidden>
          {count}
        </Text>
      )}
      {action}
    </Row>
  );
}

export function Section({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().section}>
      <SectionHeading {...heading} />
      <Column>{children}</Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // A heading is as tall as a button, which is most of the space that a section needs above it.
  section: { marginTop: -space.small },
  heading: { minHeight: touchSize, alignContent: "center", rowGap: 0 },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
