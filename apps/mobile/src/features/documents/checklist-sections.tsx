import { DOCUMENT_CATEGORIES } from "@overseas/domain/documents/document";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import type { Entry } from "./checklist";
import { categoryName } from "./document-words";

interface ChecklistSectionsProps {
  entries: Entry[];
  categories?: readonly Entry["category"][];
  renderEntry: (entry: Entry) => ReactNode;
}

export function ChecklistSections({
  entries,
  categories = DOCUMENT_CATEGORIES,
  renderEntry,
}: ChecklistSectionsProps): ReactElement[] {
  return categories.flatMap((category) => {
    const listed = entries.filter((entry) => entry.category === category);
    if (listed.length === 0) return [];
    return (
      <Section key={category} title={categoryName(category)}>
        <RowGroup>
          {listed.map((entry) => (
            <Fragment key={entry.key}>{renderEntry(entry)}</Fragment>
          ))}
        </RowGroup>
      </Section>
    );
  });
}
