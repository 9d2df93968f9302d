import { useLocalSearchParams, useNavigation, useRoute } from "expo-router";
import { type ReactElement, useState } from "react";
import { useIsWide } from "@/ui/use-is-wide";
import { CaseloadScreen } from "./caseload-screen";
import { StudentPage } from "./student-page";

type StudentParams = { id: string; section?: string };

/** Whether this screen lies on the list of students, and not on Due, the inbox or a thread. */
function useIsOverList(section: string | undefined): boolean {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [isOverList] = useState(() => {
    const routes = navigation.getState()?.routes ?? [];
    const beneath = routes.findLast((route) => route.key !== key);
    const shown = (beneath?.params as Partial<StudentParams> | undefined)?.section;
    return beneath?.name === "staff/students/index" && (shown !== "messages" || shown === section);
  });
  return isOverList;
}

/** A student opened by a link. A wide window shows their list too, unless Back has somewhere else to lead. */
export function StudentScreen(): ReactElement {
  const { id, section } = useLocalSearchParams<StudentParams>();
  const isOverList = useIsOverList(section);
  const isWide = useIsWide();
  return isWide && isOverList ? <CaseloadScreen /> : <StudentPage id={id} hasNext={isOverList} />;
}
