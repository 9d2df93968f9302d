import { useLingui } from "@lingui/react/macro";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconUserSearch from "@tabler/icons-react-native/IconUserSearch";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useSeen } from "@/features/notices/use-seen";
import { useOutboxItems } from "@/session/outbox-engine";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Avatar } from "@/ui/avatar";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { useIsCramped } from "@/ui/use-is-cramped";
import { messageOutbox } from "./message-engine";
import { ThreadSearch } from "./thread-search";
import { ThreadView } from "./thread-view";
import { useThread } from "./use-thread";

/** Below this width, in points of text, the avatar and the branch give their room to the name. */
const ROOM_FOR_AVATAR = 375;

export function MessagesScreen(): ReactElement {
  const { t } = useLingui();
  const { id, counsellor } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const cramped = useIsCramped();
  useSeen({ kind: "counsellor" });
  if (!counsellor) return <AwaitingCounsellor studentId={id} />;

  const { full_name: name, branch_name: branch, branch_phone } = counsellor;
  const roomy = width / fontScale >= ROOM_FOR_AVATAR;
  const role = roomy ? t`Your counsellor · ${branch}` : t`Your counsellor`;
  return (
    <Screen
      scroll={false}
      title={name}
      // The header never scrolls away, so large text needs its room for the thread.
      subtitle={cramped ? undefined : role}
      leading={roomy ? <Avatar name={name} tone="violet" /> : <></>}
      action={
        <Stack row gap="xs">
          <ThreadSearch studentId={id} otherName={name} />
          <IconButton
            icon={IconPhone}
            label={t`Call the ${branch} branch`}
            onPress={() => dial(branch_phone)}
          />
        </Stack>
      }
      offlineText={t`Offline · we'll send when you're back`}
    >
      <ThreadView studentId={id} otherName={name} />
    </Screen>
  );
}

/** A student whose counsellor has left keeps the history under the notice. */
function AwaitingCounsellor({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLingui();
  const number = useSettings()?.toll_free_number;
  const thread = useThread(studentId);
  useEffect(() => thread.catchUp(), [thread]);
  const hasMessages = useStore(thread.store, ({ messages }) => messages.length > 0);
  const hasHistory = useOutboxItems(messageOutbox).length > 0 || hasMessages;
  const notice = t`Your counsellor will be assigned soon`;
  const callButton = number && (
    <Button
      compact={hasHistory}
      icon={IconPhone}
      label={t`Call ${number}`}
      onPress={() => dial(number)}
      style={styles.stretched}
    />
  );

  if (hasHistory) {
    const people = { studentId, otherName: t`Your counsellor` };
    return (
      <Screen scroll={false} title={t`Messages`} action={<ThreadSearch {...people} />}>
        <Stack gap="sm">
          <Banner tone="violet" icon={IconUserSearch} text={notice} />
          {callButton}
        </Stack>
        <ThreadView readOnly {...people} />
      </Screen>
    );
  }
  return (
    <Screen title={t`Messages`}>
      <EmptyState
        icon={IconUserSearch}
        tone="violet"
        title={notice}
        message={t`Your conversation will open here. Until then, our toll-free line can help.`}
      >
        {callButton}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ stretched: { alignSelf: "stretch" } });
