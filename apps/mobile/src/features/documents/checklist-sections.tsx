import { t } from "@lingui/core/macro";
import { DOCUMENT_CATEGORIES } from "@overseas/domain/documents/document";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import type { Entry } from "./checklist";
import { categoryName } from "./document-words";

const SECTIONS = [...DOCUMENT_CATEGORIES, "later", "retracted"] as const;
type SectionKey = (typeof SECTIONS)[number];

interface ChecklistSectionsProps {
  entries: Entry[];
  sections?: readonly SectionKey[];
  renderEntry: (entry: Entry) => ReactNode;
}

function sectionOf({ state, category }: Entry): SectionKey {
  return state === "later" || state === "retracted" ? state : category;
}

function sectionName(section: SectionKey): string {
  if (section === "later") return t`Needed later`;
  return section === "retracted" ? t`History` : categoryName(section);
}

export function ChecklistSections({
  entries,
  sections = SECTIONS,
  renderEntry,
}: ChecklistSectionsProps): ReactElement[] {
  return sections.flatMap((section) => {
    const listed = entries.filter((entry) => sectionOf(entry) === section);
    if (listed.length === 0) return [];
    return (
      <Section key={section} title={sectionName(section)}>
        {section === "later" && (
          <Text variant="caption" color="muted">
            {t`Each is asked for once an offer in its country is accepted.`}
          </Text>
        )}
        <RowGroup>
          {listed.map((entry) => (
            <Fragment key={entry.key}>{renderEntry(entry)}</Fragment>
          ))}
        </RowGroup>
      </Section>
    );
  });
}
