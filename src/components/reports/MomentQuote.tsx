import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Moment } from "@/domain/reports/moments";
import { someNames } from "@/domain/reports/names";
import { Quote } from "@/ui/Quote";
import { Touchable } from "@/ui/Touchable";

/** It leads to the contact or the item that the words are from. */
export function MomentQuote({ moment, when }: { moment: Moment; when: string }): ReactNode {
  const { source, id, words, names } = moment;
  return (
    <Touchable
      onPress={() => router.navigate(source === "item" ? `/items/${id}` : `/contacts/${id}`)}
    >
      <Quote
        words={words}
        lines={4}
        source={names.length > 0 ? `${someNames(names)} · ${when}` : when}
      />
    </Touchable>
  );
}
