import Banner from "../../components/ui/Banner";
import OfflineBanner from "../../components/ui/OfflineBanner";
import { useServerReachability } from "../../hooks/uploads/useServerReachability";

/** Says why the app is not online: the phone has no network, or the server does not reply. */
export default function ConnectionBanner({ message }) {
  const { isServerUnreachable, retryConnection } = useServerReachability();
  if (!isServerUnreachable) return <OfflineBanner message={message} />;
  return (
    <Banner
      icon="cloud-offline-outline"
      title="Can't reach Parapet."
      message={`This network or the server isn't answering. ${message ?? "Your work is saved on this phone."}`}
      actionLabel="Retry"
      onAction={() => retryConnection()}
    />
  );
}
