import type { ApiClient } from "@overseas/client/api-client";
import type { DownloadedFile } from "@overseas/client/transport";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { saveContent } from "@/device/file-content";
import { useApi } from "@/session/use-api";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { IconButton } from "@/ui/icon-button";
import { useIsOnline } from "@/ui/use-is-online";

interface DownloadButtonProps {
  label: string;
  download: (api: ApiClient) => Promise<DownloadedFile>;
  iconOnly?: boolean;
}

/** Saves a file under the server's name for it: to Downloads in a browser, and through the share sheet on a phone. */
export function DownloadButton({ label, download, iconOnly }: DownloadButtonProps): ReactElement {
  const api = useApi();
  const disabled = !useIsOnline();

  async function save(): Promise<void> {
    await download(api)
      .then((file) => saveContent(file.bytes, file))
      .catch((error: unknown) => toast.error(errorMessage(error)));
  }

  const button = { label, disabled, icon: IconDownload, onPress: save };
  return iconOnly ? <IconButton {...button} /> : <Button {...button} compact variant="secondary" />;
}
