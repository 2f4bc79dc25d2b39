import Banner from "../../../components/ui/Banner";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { usePushPermission } from "../../../hooks/inbox/usePushPermission";
import { useServices } from "../../../hooks/useServices";

/** Shown while the user wants updates that the OS does not let the app show. */
export default function PushPermissionBanner({ style }) {
  const { system } = useServices();
  const { notifyPrefs } = usePreferences();
  const { permission, requestPermission } = usePushPermission();
  const showPrompt = useAsyncAction(requestPermission);

  if (!permission || permission.status === "granted") return null;
  if (!Object.values(notifyPrefs).includes(true)) return null;

  return permission.canAskAgain ? (
    <Banner
      tone="link"
      icon="notifications-outline"
      message="Get updates on this phone instead of by e-mail."
      actionLabel="Turn on"
      onAction={showPrompt.run}
      style={style}
    />
  ) : (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off on this phone."
      message="Updates come by e-mail instead."
      actionLabel="Open Settings"
      onAction={() => system.openSettings()}
      style={style}
    />
  );
}
