import { reportFailure } from "@overseas/client/report-failure";
import { destinationSchema } from "@overseas/domain/destinations/destination";
import type { Subject } from "@overseas/domain/messages/message";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import { useApplications } from "@/features/applications/use-applications";
import { useAccount } from "@/session/use-account";
import { inboxOf } from "./message-engine";

const text = z.string().optional().catch(undefined);
const linkSchema = z.object({
  message_id: text,
  application_id: text,
  destination: destinationSchema.optional().catch(undefined),
  draft: text,
});

/** Words that a link brings go after any that were already typed. */
function withWords(body: string, words = ""): string {
  return body.includes(words) ? body : [body.trimEnd(), words].filter(Boolean).join("\n\n");
}

/**
 * Does what the link to a thread asks: shows a message, or gives the draft words and a subject.
 * The link is then used up, so that the same one works again and a reload does not repeat it.
 */
export function useThreadLink(studentId: string): void {
  const account = useAccount();
  const inbox = inboxOf(account);
  const params = useLocalSearchParams();
  const link = linkSchema.parse(useIsFocused() ? params : {});
  const applications = useApplications(studentId);

  const { message_id } = link;
  useEffect(() => {
    if (!message_id) return;
    inbox.thread(studentId).showMessage(message_id).catch(reportFailure);
    router.setParams({ message_id: undefined });
  }, [inbox, studentId, message_id]);

  // On a counsellor's page of a student, `application_id` alone only says which application is open.
  const isStudent = studentId === account.id;
  const isAsked = Boolean(link.draft ?? (isStudent && (link.application_id ?? link.destination)));
  const isReady = isAsked && !(link.application_id && applications.isFetching);
  const prefill = useEffectEvent(async () => {
    const application = applications.data?.find(({ id }) => id === link.application_id);
    const about: Subject | undefined = application
      ? {
          kind: "application",
          id: application.id,
          name: application.institute.name,
          course: application.course,
        }
      : link.destination && { kind: "destination", id: link.destination };
    const subject = isStudent && { application_id: undefined, destination: undefined };
    await inbox.drafts.restore();
    const { body } = inbox.drafts.of(studentId);
    inbox.drafts.change(studentId, { body: withWords(body, link.draft), ...(about && { about }) });
    router.setParams({ draft: undefined, ...subject });
  });
  useEffect(() => {
    if (isReady) prefill().catch(reportFailure);
  }, [isReady]);
}
