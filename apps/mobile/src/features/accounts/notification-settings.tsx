import { useLingui } from "@lingui/react/macro";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { NotificationKind } from "@overseas/domain/contract/push-payload";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { notifications } from "@/device/notifications";
import { useNotificationAccess } from "@/features/notices/notification-access";
import { reasonToAllow } from "@/features/notices/reason-to-allow";
import { useProfile } from "@/session/use-profile";
import { errorMessage } from "@/ui/error-message";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { SwitchRow } from "@/ui/switch-row";
import { useProfileMutation } from "./use-profile-mutation";

export function NotificationSettings(): ReactElement {
  const { t } = useLingui();
  const { role, muted_pushes } = useProfile();
  const update = useProfileMutation(updateProfile);
  const { access, ask } = useNotificationAccess();
  // A switch moves at once, and moves back if the save fails.
  const muted = (update.isPending && update.variables.body?.muted_pushes) || muted_pushes;

  const kinds: { kind: NotificationKind; title: string; subtitle?: string }[] = [
    { kind: "application", title: t`Application updates` },
    { kind: "message", title: t`New messages` },
    { kind: "document", title: role === "student" ? t`Document reviews` : t`New documents` },
  ];
  if (role === "student") {
    kinds.push(
      { kind: "visit", title: t`Changes to visits` },
      { kind: "batch", title: t`Changes to batches` },
      { kind: "counsellor", title: t`A new counsellor` },
    );
  }
  kinds.push({
    kind: "reminder",
    title: t`Reminders`,
    subtitle:
      role === "student"
        ? t`From the phone app, before deadlines and sessions`
        : t`From the phone app, on mornings when something is due`,
  });

  function choose(kind: NotificationKind, isWanted: boolean): void {
    const others = muted.filter((other) => other !== kind);
    update.mutate(
      { body: { muted_pushes: isWanted ? others : [...others, kind] } },
      { onError: (error) => toast.error(errorMessage(error)) },
    );
  }

  return (
    <Section title={t`Notifications`}>
      <RowGroup>
        {access === "askable" && (
          <Row
            icon={IconBell}
            tone="amber"
            title={t`Turn on for this device`}
            subtitle={reasonToAllow(role)}
            onPress={ask}
          />
        )}
        {access === "refused" && (
          <Row
            icon={IconBellOff}
            tone="amber"
            title={t`Turned off on this device`}
            subtitle={
              notifications.openSettings
                ? t`No reminders can fire, and updates show inside the app only. Open Settings to allow them.`
                : t`They show inside the app only. Allow them in the browser's settings for this site.`
            }
            onPress={notifications.openSettings}
          />
        )}
        {kinds.map(({ kind, ...words }) => (
          <SwitchRow
            key={kind}
            {...words}
            value={!muted.includes(kind)}
            onChange={(isWanted) => choose(kind, isWanted)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
