import { type ReactNode, useState } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { NewPersonForm } from "@/components/people/NewPersonForm";
import type { PersonDetails } from "@/domain/people";
import { useSettings } from "@/hooks/settings";

export default function NewPerson(): ReactNode {
  const [added, setAdded] = useState<PersonDetails[]>([]);
  const previous = added.at(-1);
  return (
    <LoadedPage query={useSettings()} noun="page">
      {({ defaultReminderDays }) => (
        <Page
          overline={previous ? `Added ${previous.name}` : "People"}
          title={previous ? "Add another" : "Add a person"}
        >
          <NewPersonForm
            // Each person starts a fresh form.
            key={added.length}
            type={previous?.type ?? "friend"}
            reminderDays={previous?.reminderDays ?? defaultReminderDays}
            isAnother={previous !== undefined}
            onAddAnother={(details) => setAdded([...added, details])}
          />
        </Page>
      )}
    </LoadedPage>
  );
}
