import { t } from "@lingui/core/macro";

const KB = 1024;

/** "212 KB" or "2.4 MB", in the units of the 10 MB limit. */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / KB));
  const megabytes = (bytes / KB / KB).toFixed(1);
  return kilobytes < 1000 ? t`${kilobytes} KB` : t`${megabytes} MB`;
}
