import { useLingui } from "@lingui/react/macro";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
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
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!useIsWide()) {
    if (id) return <StudentPage key={id} id={id} />;
    return <StudentList opener={(student) => ({ href: `/staff/students/${student}` })} />;
  }
  return (
    <View style={[styles.desk, { backgroundColor: colors.page }]}>
      <View style={[styles.list, { borderColor: colors.hairline }]}>
        <StudentList
          openId={id}
          opener={(student) => ({
            onPress: () => router.setParams({ id: student, application_id: undefined }),
          })}
        />
      </View>
      {id ? (
        <View style={styles.page}>
          <StudentPage key={id} id={id} besideList />
        </View>
      ) : (
        <View style={[styles.page, styles.vacant]}>
          <EmptyState
            icon={IconUsers}
            tone="violet"
            title={t`Choose a student`}
            message={t`Steps that are due come first, then whoever has waited longest.`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: "row" },
  list: { width: 420, borderEndWidth: 1 },
  page: { flex: 1 },
  vacant: { alignItems: "center", justifyContent: "center", padding: space.xl },
});
