import type { Endpoint, RequestOf } from "@overseas/domain/contract/endpoint";

/** A `File` in a browser or Node; on a phone, what React Native's XHR streams from disk. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

interface CallOptions {
  signal?: AbortSignal;
  /** Sends the body as multipart, with this as its last part. */
  file?: UploadFile;
  /** The share of `file` sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Lets a caller leave out a part whose every field is optional. */
type Loosened<Parts> = { [K in keyof Parts as object extends Parts[K] ? K : never]?: Parts[K] } & {
  [K in keyof Parts as object extends Parts[K] ? never : K]: Parts[K];
};

export type CallRequest<E extends Endpoint> = Loosened<RequestOf<E>> & CallOptions;
export type CallArguments<E extends Endpoint> =
  object extends CallRequest<E> ? [request?: CallRequest<E>] : [request: CallRequest<E>];

type Fields = Record<string, unknown>;

/** A request once the compiler has checked it against its endpoint. */
export interface HttpRequest extends CallOptions {
  params?: Fields;
  query?: Fields;
  body?: unknown;
}

function presentFields(fields: Fields = {}): [name: string, text: string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, typeof value === "string" ? value : JSON.stringify(value)]);
}

/** `encodeURIComponent` throws on half an emoji, which a cut search text can hold. */
function escape(text: string): string {
  return encodeURIComponent(text.replaceAll(/[\uD800-\uDFFF]/gu, "\uFFFD"));
}

/** The path and query below `/api`. */
export function pathOf(endpoint: Endpoint, { params, query }: HttpRequest): string {
  const path = endpoint.path.replaceAll(/:(\w+)/g, (_, name: string) =>
    escape(String(params?.[name])),
  );
  const search = presentFields(query).map(([name, text]) => `${name}=${escape(text)}`);
  return search.length > 0 ? `${path}?${search.join("&")}` : path;
}

/** The file goes last, so that the server can refuse on the fields before it reads the bytes. */
export function payloadOf(endpoint: Endpoint, { body, file }: HttpRequest): unknown {
  if (!file) return body ?? (endpoint.body ? {} : undefined);
  const form = new FormData();
  for (const [name, text] of presentFields(body as Fields | undefined)) form.append(name, text);
  form.append("file", file as Blob);
  return form;
}
