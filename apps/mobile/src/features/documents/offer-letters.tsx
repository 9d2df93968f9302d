import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { holdersOfOffer } from "@overseas/domain/applications/history";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import type { OfferLetters } from "@/features/applications/offers/offer-letters";
import { FileViewer } from "@/features/files/file-viewer";
import { useAccount } from "@/session/use-account";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import type { HeldEntry } from "./checklist";
import { documentFile } from "./document-file";
import { queueDocument } from "./document-outbox";
import { isOfferLetter, OFFER_LETTER } from "./requirements";
import { RetractButton } from "./staff/retract-button";
import { UploadSheet } from "./upload-sheet";
import { addingTo, blankOfferLetter } from "./upload-target";
import { useChecklist } from "./use-checklist";

/** An offer's letter is a document on its application. */
export function useOfferLetters(): OfferLetters {
  const account = useAccount();
  return {
    attach: ({ id, student_id }, file) =>
      queueDocument(account, {
        id: randomUUID(),
        file,
        payload: { ...OFFER_LETTER, student_id, application_id: id },
      }),
    Link: LetterLink,
  };
}

function LetterLink({ application }: { application: Application }): ReactElement | null {
  const { t } = useLingui();
  const { id, student_id } = application;
  const isStaff = useProfile().role === "counsellor";
  const checklist = useChecklist(student_id).data;
  const [isAdding, setIsAdding] = useState(false);
  if (!checklist) return null;
  const holders = holdersOfOffer(application, checklist.applications);
  const letters = checklist.entries.filter(
    ({ type, application_id }) => isOfferLetter(type) && holders.includes(application_id ?? ""),
  );
  const held = letters
    .filter((entry) => "document" in entry)
    .findLast(({ state }) => state === "verified" || state === "pending");
  const unsent = letters.find((entry) => "queued" in entry);

  return (
    <>
      {held && (
        <OpenLetter
          key={held.key}
          entry={held}
          canRetract={isStaff && held.document.added_by_staff}
        />
      )}
      {isStaff && !held && unsent && (
        <Button
          compact
          variant={unsent.state === "failed" ? "destructive" : "plain"}
          label={unsent.state === "failed" ? t`Letter not uploaded` : t`Letter on its way`}
          href={`/staff/students/${student_id}?section=documents`}
        />
      )}
      {isStaff && !held && !unsent && (
        <Button
          compact
          variant="plain"
          label={t`Add the letter`}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <UploadSheet
          checklist={checklist}
          target={addingTo(blankOfferLetter(), id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function OpenLetter({
  entry,
  canRetract,
}: {
  entry: HeldEntry;
  canRetract: boolean;
}): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact variant="plain" label={t`Offer letter`} onPress={() => setIsOpen(true)} />
      <FileViewer
        file={isOpen ? documentFile(entry.document) : undefined}
        aside={canRetract && <RetractButton entry={entry} />}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
