import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/metrics";
import { TextButton } from "./Button";
import { CardSlice } from "./Card";
import { SectionHeading } from "./Section";
import { useTabPadding } from "./tabSpace";
import { underTitle } from "./underTitle";

export interface ListSection {
  title: string;
  /** Elements with keys. Only those on screen are drawn. */
  rows: ReactElement[];
  /** How many there are, where that is not the number of rows. Null shows no count. */
  count?: number | null;
  /** Draws the rows as one card. Otherwise each is a card of its own. */
  joined?: boolean;
  /** Shows only this many until the user asks for the rest. */
  foldAfter?: number;
  /** Ends the section, folded or not. */
  lastRow?: ReactElement | undefined;
}

interface Line {
  key: string;
  type: string;
  element: ReactElement;
}

interface Props {
  sections: ListSection[];
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A tab's long list, in counted sections. An empty section is left out. */
export function SectionedList({ sections, header, footer, onEndReached }: Props): ReactNode {
  const [unfolded, setUnfolded] = useState<string[]>([]);

  function linesOf(section: ListSection): Line[] {
    const { title, rows, count = rows.length, joined, foldAfter, lastRow } = section;
    if (rows.length === 0 && !lastRow) return [];
    const shown = rows.slice(0, unfolded.includes(title) ? undefined : foldAfter);
    if (shown.length < rows.length) {
      shown.push(
        <TextButton
          key="more"
          label={`Show all ${rows.length}`}
          onPress={() => setUnfolded([...unfolded, title])}
        />,
      );
    }
    if (lastRow) shown.push(lastRow);
    const lines = shown.map((row, index) => ({
      key: `${title} ${row.key}`,
      type: title,
      element: joined ? (
        <CardSlice isFirst={index === 0} isLast={index === shown.length - 1}>
          {row}
        </CardSlice>
      ) : (
        <View style={index > 0 && styles.spaced}>{row}</View>
      ),
    }));
    return [
      {
        key: title,
        type: "heading",
        element: <SectionHeading title={title} count={count ?? undefined} />,
      },
      ...lines,
    ];
  }

  return (
    <FlashList
      data={sections.flatMap(linesOf)}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.type}
      renderItem={({ item }) => item.element}
      maintainVisibleContentPosition={{ disabled: true }}
      style={underTitle.scroller}
      contentContainerStyle={[underTitle.content, useTabPadding()]}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.gap },
});
