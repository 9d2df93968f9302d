import type { S3Driver } from "flydrive/drivers/s3";
import type { Config } from "../config.ts";
import type { FileStore } from "./file-store.ts";

/** The S3 client is slow to load, and most servers never need it. */
async function openDriver(config: Config): Promise<S3Driver> {
  const flydrive = await import("flydrive/drivers/s3");
  const { S3_BUCKET = "", S3_ACCESS_KEY_ID = "", S3_SECRET_ACCESS_KEY = "" } = config;
  return new flydrive.S3Driver({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: S3_BUCKET,
    // With these two given, the client never searches its surroundings for them.
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    defaultsMode: "standard",
    // Self-hosted servers differ on bucket host names, ACLs and trailing checksums, so use none.
    forcePathStyle: true,
    supportsACL: false,
    visibility: "private",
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
}

/** A bucket on an S3-compatible server that the operator runs. */
export function s3Store(config: Config): FileStore {
  const driver = openDriver(config);
  return {
    put: async (key, bytes, contentLength) =>
      (await driver).putStream(key, bytes, { contentLength }),
    async get(key) {
      try {
        return await (await driver).getStream(key);
      } catch (error) {
        if ((error as Error).name === "NoSuchKey") return undefined;
        throw error;
      }
    },
    delete: async (key) => (await driver).delete(key),
    deleteFolder: async (folder) => (await driver).deleteAll(`${folder}/`),
    async *keys() {
      let paginationToken: string | undefined;
      do {
        const page = await (await driver).listAll("/", { recursive: true, paginationToken });
        for (const entry of page.objects) if (entry.isFile) yield entry.key;
        ({ paginationToken } = page);
      } while (paginationToken);
    },
  };
}
