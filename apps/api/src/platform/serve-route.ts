import type { IncomingMessage } from "node:http";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import { receiveUpload } from "./files/receive-upload.ts";
import type { Upload } from "./files/receive-upload.ts";
import type { Platform } from "./platform.ts";
import { readJson, validate, withoutBlanks, withoutIdleNulls } from "./read-input.ts";
import { badFields, forbidden, notSignedIn, Refusal } from "./refusal.ts";
import type { Actor, Claimant, Http, Route } from "./route.ts";
import { sendJson } from "./send-json.ts";
import { takeWriteTurn } from "./write-turns.ts";

export type Authenticate = (platform: Platform, accessToken: string) => Promise<Actor | null>;

export interface SignIns {
  /** Asks the database. */
  authenticate: Authenticate;
  /** Whom the token named when the database was last asked, if it has not expired. */
  recall: (platform: Platform, accessToken: string) => Promise<Claimant | undefined>;
}

const WRONG_ROLE = {
  student: "Only students can do that",
  counsellor: "Only counsellors can do that",
};

function tokenOf({ headers }: IncomingMessage): string | undefined {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
}

function isMultipart({ headers }: IncomingMessage): boolean {
  return /^multipart\//i.test(headers["content-type"] ?? "");
}

async function admit(
  { limiter }: Platform,
  { access, method }: Endpoint,
  actor: Claimant,
): Promise<void> {
  if (access !== "public" && access !== "signed_in" && access !== actor.role)
    throw forbidden(WRONG_ROLE[access]);
  if (method !== "get") await limiter.spendWrite(actor.id);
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

async function answerAs(
  platform: Platform,
  actor: Claimant | undefined,
  { endpoint, handle, isOneTrip }: Route,
  http: Http,
): Promise<Response> {
  const { incoming } = http.env;
  if (actor) await admit(platform, endpoint, actor);
  const params = endpoint.params && validate(endpoint.params, http.req.param());
  const query = endpoint.query && validate(endpoint.query, withoutBlanks(http.req.query()));

  const upload =
    endpoint.file && isMultipart(incoming) ? await receiveUpload(incoming, platform) : undefined;
  try {
    if (endpoint.file === "required" && !upload?.file) throw badFields({ file: "Choose a file" });
    const body = await readBody(endpoint, incoming, upload);
    const request = { actor, params, query, body, file: upload?.file, http };
    const run = (): unknown => handle(platform, request as never);
    const takesTurn = actor && endpoint.method !== "get" && !isOneTrip;
    const answer = await (takesTurn ? takeWriteTurn(platform, actor.id, run) : run());
    if (answer instanceof Response) return answer;
    return endpoint.response ? await sendJson(http, JSON.stringify(answer)) : http.body(null, 204);
  } finally {
    await upload?.dispose();
  }
}

/** The path of every request: admit the caller, validate the input, call the handler, answer. */
export async function serveRoute(
  platform: Platform,
  { authenticate, recall }: SignIns,
  route: Route,
  http: Http,
): Promise<Response> {
  if (route.endpoint.access === "public") return answerAs(platform, undefined, route, http);
  const token = tokenOf(http.env.incoming);
  if (!token) throw notSignedIn();
  const requireActor = async (): Promise<Actor> => {
    const actor = await authenticate(platform, token);
    if (!actor) throw notSignedIn();
    return actor;
  };

  // No file is taken in from someone who may have signed out.
  const mayRecall = route.isOneTrip && !isMultipart(http.env.incoming);
  const claimant = mayRecall ? await recall(platform, token) : undefined;
  if (!claimant) return answerAs(platform, await requireActor(), route, http);
  try {
    return await answerAs(platform, claimant, route, http);
  } catch (error) {
    // Whoever has signed out is told that, and nothing else.
    if (error instanceof Refusal) await requireActor();
    throw error;
  }
}
