const TAB_ACCOUNT = "tab-account";
const SIGNED_OUT = "";
/** Held by every tab with an open account, so that a new tab can tell that it is not the first. */
const OPEN_TAB_LOCK = "open-tab";

let releaseLock: (() => void) | undefined;

async function isAnotherTabOpen(): Promise<boolean> {
  // Locks exist only on HTTPS and localhost.
  const locks = await navigator.locks?.query();
  return locks?.held?.some(({ name }) => name === OPEN_TAB_LOCK) ?? false;
}

/** Each tab keeps its own account, so a student and a counsellor can be open side by side. */
export const appWindow = {
  /**
   * A reloaded tab keeps its account and a new one takes the latest, except that a
   * second tab opened at the front door is asked who it is for.
   */
  async chooseAccount(remembered: string[]): Promise<string | undefined> {
    const own = sessionStorage.getItem(TAB_ACCOUNT);
    if (own !== null) return remembered.find((id) => id === own);
    const isAtFrontDoor = ["/", "/sign-in", "/sign-up"].includes(location.pathname);
    return isAtFrontDoor && (await isAnotherTabOpen()) ? undefined : remembered[0];
  },

  setAccount(id: string | null): void {
    sessionStorage.setItem(TAB_ACCOUNT, id ?? SIGNED_OUT);
    releaseLock?.();
    if (!id) return;
    const released = new Promise<void>((resolve) => {
      releaseLock = resolve;
    });
    void navigator.locks?.request(OPEN_TAB_LOCK, { mode: "shared" }, () => released);
  },

  onKeyRemoved(key: string, listener: () => void): () => void {
    const onStorage = (event: StorageEvent): void => {
      if (event.key === key && event.newValue === null) listener();
    };
    window.addEventListener("storage", onStorage);
    return () => window.removeEventListener("storage", onStorage);
  },
};
