import { getHealth } from "@overseas/domain/contract/health";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { reachability, transport } from "./server";

/** Feeds the device's network and foreground state to the managers that the rest of the app reads. */
export function watchDevice(): void {
  // Left alone, NetInfo probes a third party's host. We probe for ourselves.
  NetInfo.configure({
    reachabilityUrl: transport.apiUrl + getHealth.path,
    reachabilityShouldRun: () => false,
  });
  const check = (): void => void reachability.check();
  let network: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    // It also tells of the network at launch, several times, and of each change in its strength.
    const before = network;
    network = `${type} ${isConnected}`;
    if (before ? before !== network : isConnected === false) check();
  });
  reachability.checkUnlessAnswered();

  // The browser's own events are hints too. NetInfo does not pass them on in Chrome.
  onlineManager.setEventListener(() => {
    globalThis.addEventListener?.("online", check);
    globalThis.addEventListener?.("offline", check);
    return () => {
      globalThis.removeEventListener?.("online", check);
      globalThis.removeEventListener?.("offline", check);
    };
  });

  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active" && !onlineManager.isOnline()) check();
  });
}
