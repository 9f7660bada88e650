import type { ReactElement, ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { PatternCard } from "@/components/reports/PatternCard";
import { EvidenceRow } from "@/components/reports/PersonRows";
import type { CirclePattern } from "@/domain/reports/circle/pattern";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useSummary } from "@/hooks/reports";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { SectionedList } from "@/ui/SectionedList";

/** The people behind a circle pattern, or behind one kind of note. */
export default function PatternPeople(): ReactNode {
  const kind = useRouteId();
  const summary = useSummary();
  const pattern = summary.data?.patterns.find((one) => one.kind === kind);
  const group = summary.data?.noteGroups.find((one) => one.kind === kind);
  const people =
    pattern?.people ?? group?.notes.map(({ person, evidence }) => ({ person, detail: evidence }));
  return (
    <Page overline="Reports" title={group?.title ?? "Your circle"}>
      <Loaded query={summary}>
        {() =>
          people ? (
            <People people={people} header={<>{pattern && <PatternCard pattern={pattern} />}</>} />
          ) : (
            <NoLongerShown />
          )
        }
      </Loaded>
    </Page>
  );
}

interface PeopleProps extends Pick<CirclePattern, "people"> {
  header: ReactElement;
}

function People({ people, header }: PeopleProps): ReactNode {
  const rows = people.map((one) => <EvidenceRow key={one.person.id} {...one} />);
  return <SectionedList header={header} sections={[{ title: "Who", joined: true, rows }]} />;
}

function NoLongerShown(): ReactNode {
  return (
    <ScrollBody>
      <Notice
        icon="pulse-outline"
        title="No longer in your reports"
        message="This pattern has passed, or is hidden for now."
      >
        <Button label="Go back" onPress={goBack} />
      </Notice>
    </ScrollBody>
  );
}
