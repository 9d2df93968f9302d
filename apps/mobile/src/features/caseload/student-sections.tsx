import { useLingui } from "@lingui/react/macro";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";

export const SECTIONS = ["applications", "messages", "documents", "profile"] as const;
export type SectionName = (typeof SECTIONS)[number];

interface StudentSectionsProps {
  student: StudentSummary;
  value: SectionName;
  onChange: (section: SectionName) => void;
}

/** The four parts of a student's page, in a bar that wraps on the smallest phones. */
export function StudentSections({ student, value, onChange }: StudentSectionsProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const sections: Record<SectionName, { label: string; count?: number }> = {
    applications: { label: t`Applications` },
    messages: { label: t`Messages`, count: student.unread_messages },
    documents: { label: t`Documents`, count: student.pending_documents },
    profile: { label: t`Profile` },
  };
  return (
    <View
      role="tablist"
      aria-label={t`Sections`}
      style={[styles.bar, { backgroundColor: colors.well }]}
    >
      {SECTIONS.map((name) => {
        const { label, count = 0 } = sections[name];
        const isOpen = name === value;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            onPress={() => onChange(name)}
            style={[styles.tab, isOpen && { backgroundColor: colors.ink }]}
          >
            <Text variant="captionStrong" color={isOpen ? "page" : "ink"}>
              {label}
              {count > 0 && (
                <Text variant="captionStrong" color={isOpen ? "page" : "blue"}>{` ${count}`}</Text>
              )}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: space.xxs,
    borderRadius: size.target / 2 + space.xxs,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: size.target,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    outlineOffset: 0,
  },
});
