import { createContext, useCallback, useEffect, useMemo, useState } from "react";

import { parseReportLink } from "../domain/reports/reportLinks";

const STORAGE_KEY = "pendingLink";

export const PendingLinkContext = createContext(null);

/**
 * Holds the last report link until a screen consumes it. The link is stored, so it survives the
 * lock screen, sign-in and process death.
 */
export function PendingLinkProvider({ services, children }) {
  const { keyValueStore, links, notifications, serverUrl } = services;
  const [isLoaded, setIsLoaded] = useState(false);
  const [pendingLink, setPendingLink] = useState(null);

  const openLink = useCallback(
    (text) => {
      const link = parseReportLink(text, serverUrl);
      if (!link) return false;
      setPendingLink(link);
      keyValueStore.setItem(STORAGE_KEY, JSON.stringify(link));
      return true;
    },
    [keyValueStore, serverUrl],
  );

  const consumeLink = useCallback(() => {
    setPendingLink(null);
    keyValueStore.removeItem(STORAGE_KEY);
  }, [keyValueStore]);

  useEffect(() => {
    async function loadLaunchLink() {
      const [storedLink, ...launchUrls] = await Promise.all([
        keyValueStore.getItem(STORAGE_KEY),
        notifications.getInitialUrl(),
        links.getInitialUrl(),
      ]);
      setPendingLink((receivedLink) => receivedLink ?? JSON.parse(storedLink));
      launchUrls.filter(Boolean).forEach((url) => openLink(url));
    }
    loadLaunchLink().finally(() => setIsLoaded(true));
  }, [keyValueStore, links, notifications, openLink]);

  useEffect(() => links.subscribe(openLink), [links, openLink]);
  useEffect(() => notifications.subscribeToTaps(openLink), [notifications, openLink]);

  const value = useMemo(
    () => ({ isLoaded, pendingLink, openLink, consumeLink }),
    [isLoaded, pendingLink, openLink, consumeLink],
  );
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
