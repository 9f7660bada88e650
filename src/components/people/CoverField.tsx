import type { ReactNode } from "react";
import type { PersonProfile } from "@/domain/peopleList";
import type { CoverChoice } from "@/hooks/useCoverChoice";
import { PillButton, TextButton } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { Avatar } from "./Avatar";

interface Props {
  cover: CoverChoice;
  person?: PersonProfile;
}

export function CoverField({ cover, person }: Props): ReactNode {
  const coverPath = cover.picked === undefined ? (person?.coverPath ?? null) : null;
  const hasCover = Boolean(cover.picked ?? coverPath);
  return (
    <Row wrap>
      <Avatar
        person={{ id: person?.id ?? "", name: person?.name ?? "", coverPath }}
        previewUri={cover.picked?.uri}
        size={64}
      />
      <PillButton label={hasCover ? "Change cover" : "Choose a cover photo"} onPress={cover.pick} />
      {hasCover && <TextButton label="Clear" spokenLabel="Clear cover" onPress={cover.remove} />}
    </Row>
  );
}
