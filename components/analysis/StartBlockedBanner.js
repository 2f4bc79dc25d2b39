import Banner from "../ui/Banner";
import OfflineBanner from "../ui/OfflineBanner";

/** Says why an analysis cannot start. `blockReason` is that of useAnalysisStart. */
export default function StartBlockedBanner({ blockReason, balance, canAddCredits, onRetry }) {
  if (blockReason === "offline") return <OfflineBanner message="AI analysis needs a connection." />;
  if (blockReason === "unreachable") {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Can't reach Parapet."
        actionLabel="Try again"
        onAction={onRetry}
      />
    );
  }
  const remedy = canAddCredits ? "Add more in the web console" : "Ask your admin for more";
  return (
    <Banner
      tone="error"
      title="Not enough credits"
      message={`to start. ${remedy}${balance > 0 ? ", or pick fewer photos" : ""}.`}
    />
  );
}
