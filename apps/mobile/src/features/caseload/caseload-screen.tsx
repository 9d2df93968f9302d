import { useLingui } from "@lingui/react/macro";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { EmptyState } from "@/ui/empty-state";
import { type Pane, TwoPanes } from "@/ui/two-panes";
import { useIsWide } from "@/ui/use-is-wide";
import { StudentList } from "./student-list";
import { StudentPage } from "./student-page";

/** The list. A wide window opens a student beside it, and changes student without leaving it. */
export function CaseloadScreen(): ReactElement {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ id?: string }>();
  const isWide = useIsWide();
  const pane = useRef<Pane>(null);
  // A link to a student also hands their id to the list beneath, which must not open them unseen.
  const isFocused = useIsFocused();
  const [wasShown, setShown] = useState(isFocused);
  if (isFocused && !wasShown) setShown(true);
  const id = wasShown ? params.id : undefined;

  if (!isWide) {
    return (
      <StudentList
        opener={(link) => ({ href: { pathname: "/staff/students/[id]", params: link } })}
      />
    );
  }
  return (
    <TwoPanes
      paneRef={pane}
      list={
        <StudentList
          openId={id}
          opener={(link) => ({
            onPress() {
              router.setParams({ ...link, section: undefined });
              pane.current?.focus();
            },
          })}
        />
      }
      vacant={
        <EmptyState
          icon={IconUsers}
          tone="violet"
          title={t`Choose a student`}
          message={t`The most pressing come first, and Next takes you down the list.`}
        />
      }
    >
      {id ? <StudentPage id={id} besideList hasNext /> : null}
    </TwoPanes>
  );
}
