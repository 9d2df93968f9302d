import { spawn } from "node:child_process";
import { once } from "node:events";
import { isIPv4 } from "node:net";
import { networkInterfaces } from "node:os";
import { createInterface } from "node:readline";
import app from "../apps/mobile/package.json" with { type: "json" };
import { type Command, ROOT, run } from "./command.ts";

const SDK = Number.parseInt(app.dependencies.expo);

function howToOpen(origin: string): string {
  return `
On any phone on this network, open ${origin} in its browser.

The QR code below opens the native app, and needs Expo Go for SDK ${SDK}:
  Android  Install that version from https://expo.dev/go
  iPhone   The App Store's stops at SDK 54, so it takes your own TestFlight
           build of Expo Go, and an Expo sign-in. See docs/phones.md.
`;
}

/**
 * Serves the demo on one address of this machine, and beside it Expo's
 * development server, whose QR code opens the app in Expo Go.
 */
export async function openOnPhone(
  [program, ...args]: Command,
  chosen: string | undefined,
): Promise<number> {
  const addresses = chosen ? [chosen] : localNetworkAddresses();
  const [address] = addresses;
  if (!address || addresses.length > 1 || !isIPv4(address)) {
    console.error("Name this machine's IPv4 address on the phone's network:");
    for (const each of chosen || !address ? ["<address>"] : addresses) {
      console.error(`  npm run phone -- ${each}`);
    }
    return 1;
  }

  const demo = spawn(program, [...args, "--host", address], {
    cwd: ROOT,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const stopped = once(demo, "exit");
  const announced = new Promise<string>((resolve) => {
    createInterface(demo.stdout).on("line", (line) => {
      console.log(line);
      const [origin] = /http:\/\/[\d.:]+/.exec(line) ?? [];
      if (origin) resolve(origin);
    });
  });
  const origin = await Promise.race([announced, stopped]);
  if (typeof origin !== "string") return 1;
  console.log(howToOpen(origin));

  const reach = address.startsWith("127.") ? "--localhost" : "--lan";
  const code = await run(
    ["pnpm", "--filter", "@overseas/mobile", "exec", "expo", "start", "--go", reach],
    { EXPO_PUBLIC_API_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  );
  demo.kill();
  await stopped;
  return code;
}

function localNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}
