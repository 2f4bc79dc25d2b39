import { useEffect, useState } from "react";

/** Get the time in epoch milliseconds, refreshed every second. */
export function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return nowMs;
}
