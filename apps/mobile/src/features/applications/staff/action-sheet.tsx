import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement } from "react";
import { ApplicationSheet } from "../application-sheet";
import type { OfferLetters } from "../offers/offer-letters";
import type { ActionSheetProps } from "./action-sheet-props";
import { EditStepSheet } from "./edit-step-sheet";
import { MoveSheet } from "./move-sheet";
import { NewStepSheet } from "./new-step-sheet";
import { NotDoneSheet } from "./not-done-sheet";
import { NoteSheet } from "./note-sheet";
import { RefileSheet } from "./refile-sheet";
import type { SheetKind } from "./sheet-kind";
import { TakeBackSheet } from "./take-back-sheet";
import { TermsSheet } from "./terms-sheet";

interface Props extends ActionSheetProps {
  sheet: SheetKind;
  /** The student's applications, this one among them. */
  all: Application[];
  letters: OfferLetters;
  /** Called with the application that a new try made, or found already there. */
  onFollowed?: (application: Application) => void;
}

export function ActionSheet({ sheet, all, letters, onFollowed, ...props }: Props): ReactElement {
  const { application, onClose } = props;
  const forStudent = { studentId: application.student_id, onClose };
  switch (sheet.kind) {
    case "move":
      return <MoveSheet {...props} to={sheet.to} all={all} letters={letters} />;
    case "add_step":
      return <NewStepSheet {...forStudent} applicationId={application.id} />;
    case "edit_step":
      return <EditStepSheet {...props} step={sheet.step} />;
    case "not_done":
      return <NotDoneSheet {...props} step={sheet.step} />;
    case "note":
      return <NoteSheet {...props} />;
    case "terms":
      return <TermsSheet {...props} />;
    case "take_back":
      return <TakeBackSheet {...props} all={all} />;
    case "details":
      return <ApplicationSheet {...forStudent} editing={application} />;
    case "again":
      return <ApplicationSheet {...forStudent} previous={application} onSaved={onFollowed} />;
    case "refile":
      return <RefileSheet {...props} onSaved={onFollowed} />;
  }
}
