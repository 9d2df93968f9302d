import { useEffect, useState } from "react";

/** The time, renewed twice a minute, so that "Today" and "20 min" stay true on an open screen. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 30_000);
    return (): void => clearInterval(timer);
  }, []);
  return now;
}
