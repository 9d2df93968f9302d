import { useLingui } from "@lingui/react/macro";
import { acknowledgeHandOver } from "@overseas/domain/caseload/endpoints";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Text } from "@/ui/text";

export function HandOverNotice({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLingui();
  const acknowledge = useEndpointMutation(acknowledgeHandOver, {
    invalidates: ["caseload"],
    onError: ({ message }) => toast.error(message),
  });
  return (
    <Card tone="violet">
      <Text variant="strong">{t`Handed over to you`}</Text>
      <Text
        variant="caption"
        color="muted"
      >{t`Their applications, documents and messages came with them.`}</Text>
      <Button
        compact
        variant="secondary"
        label={t`I've caught up`}
        busy={acknowledge.isPending}
        onPress={() => acknowledge.mutate({ params: { id: studentId } })}
      />
    </Card>
  );
}
