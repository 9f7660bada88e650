import { darkColors } from "@/theme/colors";
import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { DevJournal } from "../devJournal";
import type { MemoryNotification, MemoryScheduler } from "../standIns/memoryScheduler";
import { commandsFor } from "./commands";

interface Props {
  /** Undefined while the journal is being prepared. */
  journal: DevJournal | undefined;
  relaunchAfter: (change: () => Promise<void>) => Promise<void>;
}

/** A strip above the app. Opened, it pushes the app down and covers none of it. */
export function DevPanel({ journal, relaunchAfter }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function run(change: () => Promise<void>): void {
    setIsOpen(false);
    void relaunchAfter(change);
  }

  return (
    <SafeAreaView edges={["top"]} style={styles.panel}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.strip}
      >
        <Text style={styles.text}>
          Dev · {journal?.services.clock.now().toDateString() ?? "preparing the journal…"}
        </Text>
      </Pressable>
      {isOpen && journal && (
        <ScrollView style={styles.drawer} contentContainerStyle={styles.content}>
          <View style={styles.commands}>
            {commandsFor(journal).map(({ label, change }) => (
              <Key key={label} label={label} onPress={() => run(change)} />
            ))}
          </View>
          <Reminders scheduler={journal.services.reminders} onOpen={() => setIsOpen(false)} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

function Reminders({
  scheduler,
  onOpen,
}: {
  scheduler: MemoryScheduler;
  onOpen: () => void;
}): ReactNode {
  function tap({ personId, opens }: MemoryNotification): void {
    onOpen();
    scheduler.respond(opens ? { opens } : { personId, choice: "open" });
  }

  return (
    <>
      <Text style={styles.text}>Fired ({scheduler.fired().length}), tap to open</Text>
      {scheduler.fired().map((one) => (
        <Key key={one.id} label={one.text} onPress={() => tap(one)} />
      ))}
      <Text style={styles.text}>Pending ({scheduler.pending().length})</Text>
      {scheduler.pending().map((one) => (
        <Key
          key={one.id}
          label={`${one.dueAt.toLocaleString()}: ${one.text}`}
          onPress={() => tap(one)}
        />
      ))}
    </>
  );
}

function Key({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={styles.key}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { zIndex: 1, backgroundColor: darkColors.raised },
  strip: { alignItems: "center", padding: 6 },
  drawer: { maxHeight: 320 },
  content: { gap: 8, padding: 12 },
  commands: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  key: { padding: 10, borderRadius: 8, backgroundColor: darkColors.selected },
  text: { color: darkColors.text, fontSize: 12 },
});
