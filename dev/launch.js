import { getSettings, updateSettings } from "./settings";

/**
 * Returns how this start of the app came about, once: `url` is a link, `notificationUrl` the link
 * of a tapped notification, and `login` the `{email, password}` to sign in with first.
 */
export function consumeLaunchOptions() {
  const { launchOptions } = getSettings();
  updateSettings({ launchOptions: {} });
  return launchOptions;
}

/** Treats the preview's own `/r/<id>` address as a report link that launches the app. */
export function storeLinkFromAddress() {
  const { pathname, search } = window.location;
  if (!pathname.startsWith("/r/")) return;
  updateSettings({ launchOptions: { url: `${getSettings().serverUrl}${pathname}${search}` } });
  window.history.replaceState(null, "", "/");
}
