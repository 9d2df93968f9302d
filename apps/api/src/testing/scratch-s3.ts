import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { startBackgroundProcess } from "./background-process.ts";
import { requireProgram } from "./find-program.ts";
import { freePort } from "./free-port.ts";

const KEYS = { accessKey: "overseas", secretKey: "a key that only the tests use" };
const BUCKET = "overseas";
const PORT_FLAGS = ["master", "volume", "filer"].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

export interface ScratchS3 {
  /** What points the API at it. */
  settings: Record<
    "S3_ENDPOINT" | "S3_BUCKET" | "S3_ACCESS_KEY_ID" | "S3_SECRET_ACCESS_KEY",
    string
  >;
  stop: () => Promise<void>;
}

/** Starts a throw-away SeaweedFS on loopback, with one bucket that only our keys open. */
export async function startScratchS3(): Promise<ScratchS3> {
  const folder = await mkdtemp(join(tmpdir(), "overseas-s3-"));
  const identities = [
    { name: "overseas", credentials: [KEYS], actions: ["Admin", "Read", "Write", "List"] },
  ];
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities }));

  const port = await freePort();
  const ports = await Promise.all(
    [...PORT_FLAGS, "s3.port.grpc"].map(async (flag) => `-${flag}=${await freePort()}`),
  );
  const weed = await startBackgroundProcess(
    [
      requireProgram("weed"),
      "server",
      "-s3",
      "-dir=.",
      "-s3.config=s3.json",
      "-ip=127.0.0.1",
      "-ip.bind=127.0.0.1",
      "-master.telemetry=false",
      "-master.volumeSizeLimitMB=256",
      "-volume.max=100",
      "-volume.minFreeSpace=0",
      "-s3.port.iceberg=0",
      `-s3.port=${port}`,
      ...ports,
    ],
    { cwd: folder, ready: /Start Seaweed S3 API Server/ },
  );

  const endpoint = `http://127.0.0.1:${port}`;
  const client = new S3Client({
    endpoint,
    region: "us-east-1",
    forcePathStyle: true,
    credentials: { accessKeyId: KEYS.accessKey, secretAccessKey: KEYS.secretKey },
    // It announces itself a moment before it listens.
    maxAttempts: 10,
  });
  await client.send(new CreateBucketCommand({ Bucket: BUCKET }));
  client.destroy();

  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: KEYS.accessKey,
      S3_SECRET_ACCESS_KEY: KEYS.secretKey,
    },
    async stop() {
      await weed.stop("SIGKILL");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
