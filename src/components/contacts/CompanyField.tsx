import { type ReactNode, useState } from "react";
import { wordsOf } from "@/domain/search/fold";
import { type FindablePerson, findByName } from "@/domain/search/names";
import { ChoicePill } from "@/ui/ChoicePill";
import { Field } from "@/ui/Field";
import { Column, Row } from "@/ui/Layout";
import { SearchBox } from "@/ui/SearchBox";

const OFFERED_AT_FIRST = 4;
const OFFERED_AT_MOST = 24;

interface Props {
  /** The likeliest first. */
  people: FindablePerson[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function CompanyField({ people, chosenIds, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState("");
  // Whoever has been chosen stays in view, so that a slip can be put right with one tap.
  const [everChosenIds, setEverChosenIds] = useState(chosenIds);

  const words = wordsOf(typed);
  const likely = people
    .filter(({ rest }) => rest === null)
    .slice(0, isOpen ? OFFERED_AT_MOST : OFFERED_AT_FIRST);
  const offered = people.filter((one) => likely.includes(one) || everChosenIds.includes(one.id));
  const shown = words.length > 0 ? findByName(people, words).slice(0, OFFERED_AT_MOST) : offered;

  function toggle(id: string): void {
    onChange(chosenIds.includes(id) ? chosenIds.filter((one) => one !== id) : [...chosenIds, id]);
    setEverChosenIds([...everChosenIds, id]);
    setTyped("");
  }

  return (
    <Field
      label="Who else was there?"
      hint={words.length > 0 && shown.length === 0 ? "No one else has that name." : undefined}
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
