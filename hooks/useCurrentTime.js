import { useEffect, useState } from "react";

/** Get the time in epoch milliseconds, refreshed every second while `isEnabled`. */
export function useCurrentTime(isEnabled = true) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isEnabled]);

  return nowMs;
}
