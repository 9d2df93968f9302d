import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { useUnreadIn } from "@/features/messages/use-thread";
import { Chip } from "@/ui/chip";
import { ChipLine } from "@/ui/chip-line";
import { formatCount } from "@/ui/format-count";
import type { Student } from "./use-students";

export const SECTIONS = ["applications", "messages", "documents", "advice", "notes"] as const;
export type SectionName = (typeof SECTIONS)[number];

interface StudentSectionsProps {
  student: Student;
  value: SectionName;
  onChange: (section: SectionName) => void;
}

export function StudentSections({ student, value, onChange }: StudentSectionsProps): ReactElement {
  const { t } = useLingui();
  const unread = useUnreadIn(student);
  const sections: Record<SectionName, { label: string; count?: number }> = {
    applications: { label: t`Applications`, count: student.applications.length },
    messages: { label: t`Messages`, count: unread },
    documents: { label: t`Documents`, count: student.pending_documents },
    advice: { label: t`Advice` },
    notes: { label: t`Private notes`, count: student.private_notes },
  };
  return (
    <ChipLine
      role="tablist"
      label={t`Sections`}
      shownEnd={SECTIONS.indexOf(value) > SECTIONS.length / 2 ? "last" : "first"}
    >
      {SECTIONS.map((name) => {
        const { label, count } = sections[name];
        return (
          <Chip
            key={name}
            role="tab"
            label={count ? `${label} ${formatCount(count)}` : label}
            selected={name === value}
            onPress={() => onChange(name)}
          />
        );
      })}
    </ChipLine>
  );
}
