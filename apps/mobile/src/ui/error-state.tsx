import { useLingui } from "@lingui/react/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/device/use-announcement";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { errorMessage } from "./error-message";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps): ReactElement {
  const { t } = useLingui();
  const message = errorMessage(error);
  useAnnouncement(message);
  return (
    <View role="alert">
      <EmptyState
        icon={IconAlertTriangle}
        tone="red"
        title={title ?? t`This did not load`}
        message={message}
      >
        <Button variant="secondary" icon={IconRefresh} label={t`Retry`} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
