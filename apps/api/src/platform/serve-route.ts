import type { IncomingMessage } from "node:http";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import { receiveUpload } from "./files/receive-upload.ts";
import type { Upload } from "./files/receive-upload.ts";
import type { Platform } from "./platform.ts";
import { readJson, validate, withoutBlanks, withoutIdleNulls } from "./read-input.ts";
import { badFields, forbidden, notSignedIn } from "./refusal.ts";
import type { Actor, Http, Route } from "./route.ts";
import { sendJson } from "./send-json.ts";
import { takeWriteTurn } from "./write-turns.ts";

export type Authenticate = (platform: Platform, accessToken: string) => Promise<Actor | null>;

const WRONG_ROLE = {
  student: "Only students can do that",
  counsellor: "Only counsellors can do that",
};

async function admit(
  platform: Platform,
  authenticate: Authenticate,
  { access, method }: Endpoint,
  http: Http,
): Promise<Actor | undefined> {
  if (access === "public") return undefined;
  const token = /^Bearer (\S+)$/i.exec(http.env.incoming.headers.authorization ?? "")?.[1];
  const actor = token ? await authenticate(platform, token) : null;
  if (!actor) throw notSignedIn();
  if (access !== "signed_in" && access !== actor.role) throw forbidden(WRONG_ROLE[access]);
  if (method !== "get") await platform.limiter.spendWrite(actor.id);
  return actor;
}

async function readBody(
  { method, body: schema }: Endpoint,
  incoming: IncomingMessage,
  upload: Upload | undefined,
): Promise<unknown> {
  if (!schema) return undefined;
  if (upload) return validate(schema, withoutBlanks(upload.fields));
  const json = await readJson(incoming);
  // In a PATCH, null asks to clear the field, which must not be passed over in silence.
  return validate(schema, method === "patch" ? json : withoutIdleNulls(schema, json));
}

/** The path of every request: admit the caller, validate the input, call the handler, answer. */
export async function serveRoute(
  platform: Platform,
  authenticate: Authenticate,
  { endpoint, handle }: Route,
  http: Http,
): Promise<Response> {
  const { incoming } = http.env;
  const actor = await admit(platform, authenticate, endpoint, http);
  const params = endpoint.params && validate(endpoint.params, http.req.param());
  const query = endpoint.query && validate(endpoint.query, withoutBlanks(http.req.query()));

  const isMultipart = /^multipart\//i.test(incoming.headers["content-type"] ?? "");
  const upload = endpoint.file && isMultipart ? await receiveUpload(incoming, platform) : undefined;
  try {
    if (endpoint.file === "required" && !upload?.file) throw badFields({ file: "Choose a file" });
    const body = await readBody(endpoint, incoming, upload);
    const request = { actor, params, query, body, file: upload?.file, http };
    const run = (): unknown => handle(platform, request as never);
    const isWrite = actor && endpoint.method !== "get";
    const answer = await (isWrite ? takeWriteTurn(platform, actor.id, run) : run());
    if (answer instanceof Response) return answer;
    return endpoint.response ? await sendJson(http, JSON.stringify(answer)) : http.body(null, 204);
  } finally {
    await upload?.dispose();
  }
}
