import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { CatchUpList } from "@/components/people/CatchUpList";
import { usePersonEntries } from "@/hooks/people";

export default function CatchUp(): ReactNode {
  return (
    <Page overline="People" title="Catch up">
      <Loaded query={usePersonEntries()}>{(people) => <CatchUpList people={people} />}</Loaded>
    </Page>
  );
}
