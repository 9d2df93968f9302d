import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Tag } from "@/ui/tag";
import type { Entry } from "./checklist";
import { stateTag } from "./document-words";
import { addingTo, blankOfferLetter, unnamed, type UploadTarget } from "./upload-target";
import type { Checklist } from "./use-checklist";

const LIKELIEST_FIRST: Entry["state"][] = [
  "rejected",
  "missing",
  "optional",
  "pending",
  "verified",
  "settled",
  "later",
];

interface PaperChoicesProps {
  checklist: Checklist;
  applicationId: string | undefined;
  onChoose: (target: UploadTarget) => void;
}

/** The papers that a file in hand could be. */
export function PaperChoices({
  checklist: { entries, applications },
  applicationId,
  onChoose,
}: PaperChoicesProps): ReactElement {
  const { t } = useLingui();
  // A message may be about a draft that has since been discarded.
  const about = applications.find(({ id }) => id === applicationId)?.id;
  const letter = blankOfferLetter();
  const papers = [...entries.filter(({ key }) => key !== letter.key), letter];
  const choices = LIKELIEST_FIRST.flatMap((state) =>
    papers.filter((entry) => entry.state === state),
  );
  return (
    <RowGroup>
      {choices.map((entry) => (
        <Row
          key={entry.key}
          title={entry.label}
          subtitle={applications.find(({ id }) => id === entry.application_id)?.institute.name}
          trailing={"document" in entry ? <Tag {...stateTag(entry.state)} /> : undefined}
          onPress={() => onChoose(addingTo(entry, about))}
        />
      ))}
      <Row title={t`Something else`} onPress={() => onChoose(unnamed(about))} />
    </RowGroup>
  );
}
