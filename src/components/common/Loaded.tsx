import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { goBack } from "@/hooks/navigation";
import type { JournalQuery } from "@/hooks/useJournalQuery";
import { space } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Page } from "./Page";

interface Props<Data> {
  query: Pick<JournalQuery<Data>, "data" | "isError"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is loading, or that it failed. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const colors = useColors();
  if (query.isError) {
    return (
      <View style={styles.padded}>
        <Notice
          icon="alert-circle-outline"
          title="This could not be read"
          message="Your journal has not been changed."
        >
          <Button label="Try again" onPress={() => query.refetch()} />
        </Notice>
      </View>
    );
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label="Loading" color={colors.caption} style={styles.padded} />;
  }
  return query.data !== null && children(query.data);
}

/** Stands in for a whole page until its record has loaded, or says that the record is gone. */
export function LoadedPage<Data>({
  query,
  noun,
  children,
}: Props<Data> & { noun: string }): ReactNode {
  if (query.data === null)
    return <NotFoundPage message={`This ${noun} is no longer in your journal.`} />;
  // A later read that fails must not take away a page that may hold a form.
  if (query.data !== undefined) return children(query.data);
  return (
    <Page title="">
      <Loaded query={query}>{children}</Loaded>
    </Page>
  );
}

export function NotFoundPage({ message }: { message: string }): ReactNode {
  return (
    <Page title="Not found">
      <ScrollBody>
        <Notice icon="search-outline" title="Nothing here" message={message}>
          <Button label="Go back" onPress={goBack} />
        </Notice>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.screen },
});
