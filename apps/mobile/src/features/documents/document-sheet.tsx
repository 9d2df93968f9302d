import { useLingui } from "@lingui/react/macro";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";
import type { HeldEntry } from "./checklist";
import { DocumentRecord } from "./document-record";
import { UploadSheet } from "./upload-sheet";
import { addingTo, canBeReplaced, replacing, type UploadTarget } from "./upload-target";
import type { Checklist } from "./use-checklist";

export interface DocumentSheetProps {
  entry: HeldEntry;
  checklist: Checklist;
  onClose: () => void;
}

interface RoleParts {
  /** The button by which this side can take the document back, if it can. */
  removal: ReactNode;
  children?: ReactNode;
}

/** A document and its history, with the ways to add to it that both sides have. */
export function DocumentSheet({
  entry,
  checklist,
  removal,
  children,
  onClose,
}: DocumentSheetProps & RoleParts): ReactElement {
  const { t } = useLingui();
  const [target, setTarget] = useState<UploadTarget>();
  const isRejected = entry.state === "rejected";
  const footer = entry.state !== "retracted" && (
    <>
      {canBeReplaced(entry) && (
        <Button
          variant={isRejected ? "primary" : "secondary"}
          icon={IconUpload}
          label={isRejected ? t`Re-upload` : t`Upload a new version`}
          onPress={() => setTarget(replacing(entry))}
        />
      )}
      {removal}
      <Button
        variant="plain"
        label={t`Add another page or file`}
        onPress={() => setTarget(addingTo(entry))}
      />
    </>
  );

  return (
    <Sheet title={entry.label} onClose={onClose} footer={footer}>
      <DocumentRecord entry={entry} />
      {children}
      {target && <UploadSheet checklist={checklist} target={target} onClose={onClose} />}
    </Sheet>
  );
}
