import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Sheet } from "@/ui/sheet";
import { FileSources, type FileSourcesProps } from "./file-sources";

/** Closes by itself once a file is picked. */
export function FileSourceSheet({
  visible,
  onClose,
  onPicked,
  multiple,
}: FileSourcesProps & { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet open={visible} title={t`Attach a file`} onClose={onClose}>
      <FileSources
        multiple={multiple}
        onPicked={(file) => {
          onClose();
          onPicked(file);
        }}
      />
    </Sheet>
  );
}
