import { systemClock } from "@overseas/client/clock";
import { type Attempt, Outbox, type OutboxOptions } from "@overseas/client/outbox";
import type { OutboxItem, StoredItem } from "@overseas/client/outbox-item";
import { OutboxShelf } from "@overseas/client/outbox-shelf";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useStore } from "zustand";
import { eraseKeptFiles, keepFile, openKeptFile, removeKeptFile } from "../device/kept-files";
import { sharedWindows } from "../device/shared-windows";
import type { Account } from "./account";
import type { AccountEngine } from "./account-engine";
import { useAccount } from "./use-account";

export interface OutboxEngine<Payload> extends Required<AccountEngine> {
  of: (account: Account) => Outbox<Payload>;
}

interface OutboxKind<Payload> {
  name: string;
  send: (account: Account, item: StoredItem<Payload>, attempt: Attempt) => Promise<void>;
}

/** What the engines that queue things need of this device. */
export const deviceServices = {
  storage: AsyncStorage,
  files: { keep: keepFile, open: openKeptFile, remove: removeKeptFile, erase: eraseKeptFiles },
  windows: sharedWindows,
  clock: systemClock,
  isOnline: () => onlineManager.isOnline(),
} satisfies Partial<OutboxOptions<unknown>>;

/** Gives each open account a queue of one kind, on this device's storage and network. */
export function createOutboxEngine<Payload>({
  name,
  send,
}: OutboxKind<Payload>): OutboxEngine<Payload> {
  const outboxes = new WeakMap<Account, Outbox<Payload>>();

  function of(account: Account): Outbox<Payload> {
    const outbox =
      outboxes.get(account) ??
      new Outbox<Payload>({
        ...deviceServices,
        name,
        accountId: account.id,
        send: (item, attempt) => send(account, item, attempt),
      });
    outboxes.set(account, outbox);
    return outbox;
  }

  return {
    of,
    start(account) {
      const outbox = of(account);
      void outbox.start();
      const stops = [
        onlineManager.subscribe((isOnline) => isOnline && outbox.retryNow()),
        focusManager.subscribe((isFocused) => isFocused && outbox.retryNow()),
        account.live.onEvent(({ type }) => type === "ready" && outbox.retryNow()),
        () => outbox.stop(),
      ];
      return () => stops.forEach((stop) => stop());
    },
    sync: (account) => of(account).atRest(),
    erase: (accountId) => new OutboxShelf({ ...deviceServices, name, accountId }).erase(),
    countUnsent: (account) => of(account).items.length,
  };
}

/** What the open account has queued, oldest first. */
export function useOutboxItems<Payload>(engine: OutboxEngine<Payload>): OutboxItem<Payload>[] {
  return useStore(engine.of(useAccount()).store, ({ items }) => items);
}
