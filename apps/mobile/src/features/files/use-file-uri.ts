import { reportFailure } from "@overseas/client/report-failure";
import type { FileVariant } from "@overseas/domain/files/file-info";
import { cleanFileName } from "@overseas/domain/files/file-name";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { lendContent } from "@/device/file-content";
import type { FileBytes } from "@/device/file-content-types";
import { openKeptFile } from "@/device/kept-files";
import type { Account } from "@/session/account";
import { useAccount } from "@/session/use-account";
import type { ShownFile } from "./shown-file";

/** Thumbnails are small and are scrolled back to. The rest can be 10 MB each. */
const KEPT_IN_MEMORY_MS = { thumbnail: 600_000, preview: 30_000, original: 0 };

/** A file that is still on the device has only its original. */
export async function readFile(
  { api, id }: Account,
  file: ShownFile,
  variant: FileVariant,
  signal?: AbortSignal,
): Promise<FileBytes> {
  if ("content" in file) return file.content;
  if ("endpoint" in file) {
    const request = { params: file.params, query: { variant }, signal };
    return (await api.download(file.endpoint, request)).bytes;
  }
  const kept = await openKeptFile(id, file);
  if (!kept) throw new Error("The queued file is gone");
  return kept;
}

function keyOf(file: ShownFile, variant: FileVariant): unknown[] {
  if ("endpoint" in file) return ["file", file.endpoint.path, file.params, variant];
  return ["file", "kept", "id" in file && file.id];
}

interface FileUri {
  data: string | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/**
 * An address at which a file can be shown while the component is mounted. It is
 * fetched with the account's token, and never written to a cache that outlives it.
 */
export function useFileUri(file: ShownFile, variant: FileVariant): FileUri {
  const account = useAccount();
  const query = useQuery({
    queryKey: keyOf(file, variant),
    queryFn: ({ signal }) => readFile(account, file, variant, signal),
    enabled: !("content" in file),
    // A file never changes, but one that failed to load is tried again with everything else.
    staleTime: ({ state }) => (state.data ? "static" : 0),
    gcTime: "endpoint" in file ? KEPT_IN_MEMORY_MS[variant] : 0,
    structuralSharing: false,
    meta: { persist: false },
  });
  const bytes = "content" in file ? file.content : query.data;
  const isRendition = "endpoint" in file && variant !== "original";
  const mime = isRendition ? "image/jpeg" : file.mime;
  const name = isRendition ? cleanFileName(file.name, "image/jpeg") : file.name;
  const [lent, setLent] = useState<{ bytes: FileBytes; uri?: string; error?: unknown }>();

  useEffect(() => {
    if (!bytes) return undefined;
    let isWanted = true;
    const lending = lendContent(bytes, { name, mime });
    lending.then(
      ({ uri }) => isWanted && setLent({ bytes, uri }),
      (error: unknown) => isWanted && setLent({ bytes, error }),
    );
    return (): void => {
      isWanted = false;
      lending.then(({ release }) => release()).catch(reportFailure);
    };
  }, [bytes, name, mime]);

  const current = lent?.bytes === bytes ? lent : undefined;
  return { data: current?.uri, error: query.error ?? current?.error, refetch: query.refetch };
}
