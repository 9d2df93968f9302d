import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { requestPhoneCode } from "@overseas/domain/accounts/endpoints";
import { afterAll } from "vitest";
import type { Caller } from "./caller.ts";

interface Text {
  to: string;
  text: string;
  authorization?: string;
}

interface StandInGateway {
  settings: Record<string, string>;
  texts: Text[];
  /** What it answers each text with. */
  status: number;
  newNumber: () => string;
  /** Asks the server to text a code, and reads it as the phone's owner would. */
  askForCode: (caller: Caller, phone: string) => Promise<string>;
}

/** A stand-in on loopback, until the test file ends. */
export async function startSmsGateway(): Promise<StandInGateway> {
  const server = createServer((request, response) => {
    void json(request).then((text) => {
      gateway.texts.push({ ...(text as Text), authorization: request.headers.authorization });
      response.writeHead(gateway.status).end();
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  afterAll(() => void server.close());

  let lastNumber = 9_800_000_000;
  const gateway: StandInGateway = {
    settings: {
      SMS_GATEWAY_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`,
      SMS_GATEWAY_TOKEN: "gateway-secret",
    },
    texts: [],
    status: 202,
    newNumber: () => `+91${(lastNumber += 1)}`,
    async askForCode(caller, phone) {
      await caller.call(requestPhoneCode, { body: { phone } });
      return /\d{6}/.exec(gateway.texts.at(-1)!.text)![0];
    },
  };
  return gateway;
}
