import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Wash } from "./Wash";

const BANDS = 6;

interface Props {
  edge: "top" | "bottom";
  /** How far from the edge nothing shows. */
  covers: number;
  /** How much further it takes to fade. */
  fades: number;
  screenHeight: number;
}

/** Lays the wash over content again, in ever fainter bands, so that it fades out towards an edge. */
export const EdgeFade = memo(function EdgeFade({
  edge,
  covers,
  fades,
  screenHeight,
}: Props): ReactNode {
  const bands = Array.from({ length: BANDS }, (_, band) => ({
    offset: covers + (band * fades) / BANDS,
    height: fades / BANDS,
    opacity: (BANDS - band) / (BANDS + 1),
  }));
  return [{ offset: 0, height: covers, opacity: 1 }, ...bands].map(({ offset, ...band }, index) => (
    <View key={index} style={[styles.band, band, { [edge]: offset }]}>
      <View style={[styles.band, { [edge]: -offset, height: screenHeight }]}>
        <Wash />
      </View>
    </View>
  ));
});

const styles = StyleSheet.create({
  band: { position: "absolute", left: 0, right: 0, overflow: "hidden", pointerEvents: "none" },
});
