import { useEffect, useState } from "react";

const PAUSE_MS = 200;

/** The value once typing has paused, for searches that go to the server. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return (): void => clearTimeout(timer);
  }, [value]);
  return settled;
}
