import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Sheet } from "@/ui/sheet";
import { FileSources, type FileSourcesProps } from "./file-sources";

/** Closes by itself once a file is picked or refused. */
export function FileSourceSheet({
  visible,
  onClose,
  onPicked,
}: FileSourcesProps & { visible: boolean }): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet open={visible} title={t`Attach a file`} onClose={onClose}>
      <FileSources
        onClose={onClose}
        onPicked={(file) => {
          onClose();
          onPicked(file);
        }}
      />
    </Sheet>
  );
}
