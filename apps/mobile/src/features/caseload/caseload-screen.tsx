import { useLingui } from "@lingui/react/macro";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router, useIsFocused, useLocalSearchParams, useRoute } from "expo-router";
import { type ComponentRef, type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/ui/empty-state";
import { space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useIsWide } from "@/ui/use-is-wide";
import { StudentList } from "./student-list";
import { StudentPage } from "./student-page";

/** The list, or the open student. A wide window has both, and changes student without leaving the list. */
export function CaseloadScreen(): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const params = useLocalSearchParams<{ id?: string }>();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  // A link to a student also hands their id to the list beneath, which must stay a list.
  const id = name.endsWith("[id]") || (isWide && isFocused) ? params.id : undefined;
  const pane = useRef<ComponentRef<typeof View>>(null);
  if (!isWide) {
    if (id) return <StudentPage id={id} />;
    return <StudentList opener={(student) => ({ href: `/staff/students/${student}` })} />;
  }

  function open(student: string): void {
    router.setParams({ id: student, section: undefined, application_id: undefined });
    pane.current?.focus();
  }

  return (
    <View style={[styles.desk, { backgroundColor: colors.page }]}>
      <View style={[styles.list, { borderColor: colors.hairline }]}>
        <StudentList openId={id} opener={(student) => ({ onPress: () => open(student) })} />
      </View>
      <View ref={pane} tabIndex={-1} style={[styles.page, !id && styles.vacant]}>
        {id ? (
          <StudentPage id={id} besideList />
        ) : (
          <EmptyState
            icon={IconUsers}
            tone="violet"
            title={t`Choose a student`}
            message={t`Steps that are due come first, then whoever has waited longest.`}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: "row" },
  list: { width: 420, borderEndWidth: 1 },
  page: { flex: 1, outlineWidth: 0 },
  vacant: { alignItems: "center", justifyContent: "center", padding: space.xl },
});
