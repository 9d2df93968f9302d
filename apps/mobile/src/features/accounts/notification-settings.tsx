import { useLingui } from "@lingui/react/macro";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { PushKind } from "@overseas/domain/contract/push-payload";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { useQuery } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { notifications } from "@/device/notifications";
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
  const access = useQuery({
    queryKey: ["notification-access"],
    queryFn: () => notifications.requestAccess(),
    refetchOnWindowFocus: true,
    meta: { persist: false },
  });
  // A switch moves at once, and moves back if the save fails.
  const muted = (update.isPending && update.variables.body?.muted_pushes) || muted_pushes;

  const kinds: { kind: PushKind; title: string }[] = [
    { kind: "application", title: t`Application updates` },
    { kind: "message", title: t`New messages` },
    { kind: "document", title: role === "student" ? t`Document reviews` : t`New documents` },
  ];
  if (role === "student") {
    kinds.push(
      { kind: "visit", title: t`Changes to visits` },
      { kind: "batch", title: t`Changes to batches` },
    );
  }

  function choose(kind: PushKind, isWanted: boolean): void {
    const others = muted.filter((other) => other !== kind);
    update.mutate(
      { body: { muted_pushes: isWanted ? others : [...others, kind] } },
      { onError: (error) => toast.error(errorMessage(error)) },
    );
  }

  return (
    <Section title={t`Notifications`}>
      <RowGroup>
        {access.data === "refused" && (
          <Row
            icon={IconBellOff}
            tone="amber"
            title={t`Turned off on this phone`}
            subtitle={t`They show inside the app only. Open Settings to allow them.`}
            onPress={openSettings}
          />
        )}
        {kinds.map(({ kind, title }) => (
          <SwitchRow
            key={kind}
            title={title}
            value={!muted.includes(kind)}
            onChange={(isWanted) => choose(kind, isWanted)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
