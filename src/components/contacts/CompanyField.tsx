import { type ReactNode, useState } from "react";
import { offerCompany } from "@/domain/gatherings";
import { wordsOf } from "@/domain/search/fold";
import { type FindablePerson, findByName } from "@/domain/search/names";
import { ChoicePill } from "@/ui/ChoicePill";
import { Field } from "@/ui/Field";
import { Column, Row } from "@/ui/Layout";
import { SearchBox } from "@/ui/SearchBox";

const OFFERED_AT_FIRST = 4;
const OFFERED_AT_MOST = 16;

interface Props {
  /** The likeliest first. */
  people: FindablePerson[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function CompanyField({ people, chosenIds, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState("");
  // Whoever was saved or found by name stays in front, so that a slip is put right with one tap.
  const [frontIds, setFrontIds] = useState(chosenIds);

  const words = wordsOf(typed);
  const isFinding = words.length > 0;
  const shown = isFinding
    ? findByName(people, words).slice(0, OFFERED_AT_MOST)
    : offerCompany(people, isOpen ? OFFERED_AT_MOST : OFFERED_AT_FIRST, { frontIds, chosenIds });

  function toggle(id: string): void {
    onChange(chosenIds.includes(id) ? chosenIds.filter((one) => one !== id) : [...chosenIds, id]);
    if (isFinding) setFrontIds([id, ...frontIds]);
    setTyped("");
  }

  return (
    <Field
      label="Who else was there?"
      hint={isFinding && shown.length === 0 ? "No one else has that name." : undefined}
    >
      <Column gap="small">
        {isOpen && (
          <SearchBox
            label="Find by name"
            value={typed}
            autoFocus={people.length > OFFERED_AT_MOST}
            onChangeText={setTyped}
          />
        )}
        <Row role="group" aria-label="Who else was there?" gap="small" wrap>
          {shown.map(({ id, label }) => (
            <ChoicePill
              key={id}
              role="checkbox"
              label={label}
              spokenLabel={`${label} was there`}
              isChosen={chosenIds.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
          {!isOpen && shown.length < people.length && (
            <ChoicePill label="More…" spokenLabel="More people" onPress={() => setIsOpen(true)} />
          )}
        </Row>
      </Column>
    </Field>
  );
}
