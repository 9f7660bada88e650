import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "@/components/common/Page";
import { SearchBody } from "@/components/search/SearchBody";
import { space } from "@/theme/metrics";
import { SearchBox } from "@/ui/SearchBox";

export default function SearchPage(): ReactNode {
  const [typed, setTyped] = useState("");
  return (
    <Page overline="Your journal" title="Search">
      <View style={styles.box}>
        <SearchBox label="A name, or a few words" value={typed} autoFocus onChangeText={setTyped} />
      </View>
      <SearchBody typed={useDeferredValue(typed)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.screen, paddingBottom: space.gap },
});
