import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { discardApplication } from "@overseas/domain/applications/endpoints";
import { toast } from "sonner-native";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";

/** Asks, then discards. Resolves to whether the draft is gone. */
export function useDiscardDraft({ id, institute }: Application): () => Promise<boolean> {
  const { t } = useLingui();
  const discard = useEndpointMutation(discardApplication, {
    invalidates: ["applications", "caseload"],
  });
  return async () => {
    const name = institute.name;
    const agreed = await confirm({
      title: t`Discard this draft?`,
      message: t`The draft for ${name} will be removed, with its notes.`,
      confirmLabel: t`Discard draft`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (!agreed) return false;
    try {
      await discard.mutateAsync({ params: { id } });
      return true;
    } catch (error) {
      toast.error(errorMessage(error));
      return false;
    }
  };
}
