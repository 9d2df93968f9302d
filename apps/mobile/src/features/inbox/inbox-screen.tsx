import { useLingui } from "@lingui/react/macro";
import IconInbox from "@tabler/icons-react-native/IconInbox";
import { router, useIsFocused, useLocalSearchParams, useRoute } from "expo-router";
import { type ReactElement, useState } from "react";
import { escapesToList } from "@/device/escape-to-list";
import { hasMouse } from "@/device/has-mouse";
import { EmptyState } from "@/ui/empty-state";
import { Stack } from "@/ui/stack";
import { TwoPanes } from "@/ui/two-panes";
import { useIsWide } from "@/ui/use-is-wide";
import { ThreadList } from "./thread-list";
import { ThreadPage } from "./thread-page";

/** The list of threads, or the open one. A wide window has both, and changes thread without leaving the list. */
export function InboxScreen(): ReactElement {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ id?: string }>();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const [openings, setOpenings] = useState(0);
  // A link to a thread also hands its id to the list beneath, which must stay a list.
  const id =
    name.endsWith("[id]") || (isWide && (isFocused || openings > 0)) ? params.id : undefined;
  if (!isWide) {
    if (id) return <ThreadPage studentId={id} />;
    return <ThreadList opener={(studentId) => ({ href: `/staff/inbox/${studentId}` })} />;
  }

  function open(studentId: string): void {
    router.setParams({ id: studentId });
    setOpenings(openings + 1);
  }

  return (
    <Stack fill {...escapesToList}>
      <TwoPanes
        list={
          <ThreadList openId={id} opener={(studentId) => ({ onPress: () => open(studentId) })} />
        }
        vacant={
          <EmptyState
            icon={IconInbox}
            title={t`Choose a conversation`}
            message={
              hasMouse()
                ? t`The arrow keys walk the list, Enter opens a conversation, and Escape comes back.`
                : t`Nothing counts as read until you open it.`
            }
          />
        }
      >
        {id ? (
          <ThreadPage besideList studentId={id} focusRequests={hasMouse() ? openings : 0} />
        ) : null}
      </TwoPanes>
    </Stack>
  );
}
