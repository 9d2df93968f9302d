import { useLingui } from "@lingui/react/macro";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconUserSearch from "@tabler/icons-react-native/IconUserSearch";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { useWindowDimensions } from "react-native";
import { useIsCramped } from "@/ui/use-is-cramped";
import { ThreadSearch } from "./thread-search";
import { ThreadView } from "./thread-view";
import { useLinkedSubject } from "./use-linked-subject";

/** Below this width, in points of text, the avatar and the branch give their room to the name. */
const ROOM_FOR_AVATAR = 375;

export function MessagesScreen(): ReactElement {
  const { t } = useLingui();
  const { id, counsellor } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const cramped = useIsCramped();
  useLinkedSubject();
  if (!counsellor) return <AwaitingCounsellor />;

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

function AwaitingCounsellor(): ReactElement {
  const { t } = useLingui();
  const number = useSettings()?.toll_free_number;
  return (
    <Screen title={t`Messages`}>
      <EmptyState
        icon={IconUserSearch}
        tone="violet"
        title={t`Your counsellor will be assigned soon`}
        message={t`Your conversation will open here. Until then, our toll-free line can help.`}
      >
        {number && (
          <Button icon={IconPhone} label={t`Call ${number}`} onPress={() => dial(number)} />
        )}
      </EmptyState>
    </Screen>
  );
}
