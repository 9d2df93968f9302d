import { destinationSchema } from "@overseas/domain/destinations/destination";
import type { Subject } from "@overseas/domain/messages/message";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useApplications } from "@/features/applications/use-applications";
import { useAccount } from "@/session/use-account";
import { inboxOf } from "./message-engine";

/** Makes the application or destination that a link names the subject of the draft, whose text stays. */
export function useLinkedSubject(): void {
  const account = useAccount();
  const params = useLocalSearchParams<{ application_id?: string; destination?: string }>();
  const application = useApplications(account.id).data?.find(
    ({ id }) => id === params.application_id,
  );
  const destination = destinationSchema.safeParse(params.destination).data;

  useEffect(() => {
    const about: Subject | undefined = application
      ? { kind: "application", id: application.id, name: application.institute.name }
      : destination && { kind: "destination", id: destination };
    if (!about) return;
    const { drafts } = inboxOf(account);
    void drafts.restore().then(() => {
      drafts.change(account.id, { about });
      // The link is used up, so that the same one works again and a reload does not bring the chip back.
      router.setParams({ application_id: undefined, destination: undefined });
    });
  }, [account, application, destination]);
}
