import type { IncomingMessage } from "node:http";
import { Refusal } from "../refusal.ts";

export interface UploadedFile {
  name: string;
}

export interface Upload {
  /** The text parts, which the route validates as its body. */
  fields: Record<string, unknown>;
  file: UploadedFile | undefined;
  /** Called once the request is answered. */
  dispose: () => Promise<void>;
}

export function receiveUpload(_incoming: IncomingMessage): Promise<Upload> {
  return Promise.reject(new Refusal(415, "unsupported_type", "Files are not accepted here"));
}
