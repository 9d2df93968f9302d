import { useLingui } from "@lingui/react/macro";
import type { PickedFile } from "@overseas/client/outbox-item";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconPaperclip from "@tabler/icons-react-native/IconPaperclip";
import IconX from "@tabler/icons-react-native/IconX";
import { type ReactElement, useState } from "react";
import { FileSourceSheet } from "@/features/files/file-source-sheet";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";

interface LetterFieldProps {
  value: PickedFile | null;
  onChange: (file: PickedFile | null) => void;
}

export function LetterField({ value, onChange }: LetterFieldProps): ReactElement {
  const { t } = useLingui();
  const [isPicking, setPicking] = useState(false);
  const remove = (
    <IconButton
      variant="plain"
      icon={IconX}
      label={t`Remove the letter`}
      onPress={() => onChange(null)}
    />
  );
  return (
    <>
      {value ? (
        <RowGroup>
          <Row
            icon={IconFileText}
            title={t`Offer letter`}
            subtitle={value.name}
            trailing={remove}
          />
        </RowGroup>
      ) : (
        <Button
          compact
          variant="secondary"
          icon={IconPaperclip}
          label={t`Attach the letter`}
          onPress={() => setPicking(true)}
        />
      )}
      <FileSourceSheet visible={isPicking} onClose={() => setPicking(false)} onPicked={onChange} />
    </>
  );
}
