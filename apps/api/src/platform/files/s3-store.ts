import { createHash } from "node:crypto";
import type { Readable } from "node:stream";
import type { S3 } from "@aws-sdk/client-s3";
import pRetry from "p-retry";
import type { Config } from "../config.ts";
import type { FileStore } from "./file-store.ts";

/** For what the client does not try again by itself. It ends well inside the app's 15 seconds. */
const RETRIES = { retries: 2, minTimeout: 100, randomize: true };

interface Outgoing {
  headers: Record<string, string>;
  body: string;
}

/** `DeleteObjects` must have a checksum. The client sends CRC32, and many stores know only MD5. */
function checkByMd5({ headers, body }: Outgoing): void {
  delete headers["x-amz-sdk-checksum-algorithm"];
  delete headers["x-amz-checksum-crc32"];
  headers["content-md5"] = createHash("md5").update(body).digest("base64");
}

/** The S3 client is slow to load, and most servers never need it. */
async function openClient(config: Config): Promise<S3> {
  const sdk = await import("@aws-sdk/client-s3");
  const { S3_ACCESS_KEY_ID = "", S3_SECRET_ACCESS_KEY = "" } = config;
  const client = new sdk.S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    // With these two given, the client never searches its surroundings for them.
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    defaultsMode: "standard",
    // Self-hosted servers differ on bucket host names and trailing checksums, so use neither.
    forcePathStyle: true,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    // Left alone, the client prints plain lines into our JSON log. We log its errors ourselves.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      // A slow download holds its socket, and must not keep the others waiting.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  client.middlewareStack.add(
    (next, { commandName }) =>
      (call): ReturnType<typeof next> => {
        if (commandName === "DeleteObjectsCommand") checkByMd5(call.request as Outgoing);
        return next(call);
      },
    { step: "build", priority: "low" },
  );
  return client;
}

/** A store answers 200 even for keys that it kept, and names those in the body. */
async function emptyFolder(s3: S3, Bucket: string | undefined, folder: string): Promise<void> {
  const refusals: (string | undefined)[] = [];
  let ContinuationToken: string | undefined;
  do {
    const page = await s3.listObjectsV2({ Bucket, Prefix: `${folder}/`, ContinuationToken });
    const Objects = (page.Contents ?? []).map(({ Key }) => ({ Key }));
    if (Objects.length > 0) {
      const { Errors = [] } = await s3.deleteObjects({ Bucket, Delete: { Objects, Quiet: true } });
      refusals.push(...Errors.map(({ Code }) => Code));
    }
    ContinuationToken = page.NextContinuationToken;
  } while (ContinuationToken);
  if (refusals.length > 0) {
    throw new Error(`The store kept ${refusals.length} of a folder's files: ${refusals[0]}`);
  }
}

/** A bucket on an S3-compatible server that the operator runs. */
export function s3Store(config: Config): FileStore {
  const client = openClient(config);
  const Bucket = config.S3_BUCKET;
  return {
    async put(Key, read, ContentLength) {
      const s3 = await client;
      // The client cannot rewind a stream, so it gives up on the first failure.
      await pRetry(() => s3.putObject({ Bucket, Key, Body: read(), ContentLength }), RETRIES);
    },
    async get(Key) {
      try {
        return (await (await client).getObject({ Bucket, Key })).Body as Readable;
      } catch (error) {
        if ((error as Error).name === "NoSuchKey") return undefined;
        throw error;
      }
    },
    async delete(Key) {
      await (await client).deleteObject({ Bucket, Key });
    },
    deleteFolder: (folder) =>
      pRetry(async () => emptyFolder(await client, Bucket, folder), RETRIES),
  };
}
