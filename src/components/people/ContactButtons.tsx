import { router } from "expo-router";
import type { ReactNode } from "react";
import type { PersonProfile } from "@/domain/peopleList";
import { useReachOut } from "@/hooks/useReachOut";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";

/** A contact with someone at rest can be logged, but is not invited. */
export function ContactButtons({ person }: { person: PersonProfile }): ReactNode {
  const { id, phone, rest } = person;
  const reachOut = useReachOut(person);
  return (
    <Row gap="tiny" wrap>
      <Button
        label="Log contact"
        icon="add"
        emphasis={rest === null ? "primary" : "quiet"}
        grow
        onPress={() => router.navigate(`/people/${id}/log-contact`)}
      />
      {phone !== "" && rest === null && (
        <Row gap="tiny">
          <IconButton icon="call-outline" label="Call" onPress={() => reachOut("call")} />
          <IconButton
            icon="chatbubble-outline"
            label="Message"
            onPress={() => reachOut("message")}
          />
        </Row>
      )}
    </Row>
  );
}
