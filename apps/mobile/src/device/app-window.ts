/** A phone has one window, which opens the one account that the phone remembers. */
export const appWindow = {
  /** `remembered` holds the ids of the accounts signed in on this device, latest first. */
  chooseAccount: async (remembered: string[]): Promise<string | undefined> => remembered[0],
  setAccount: (_id: string | null): void => {},
  /** Calls back when another window removes a stored key. Returns the function that stops it. */
  onKeyRemoved:
    (_key: string, _listener: () => void): (() => void) =>
    () => {},
};
