import Banner from "./Banner";

export default function OfflineBanner({
  message = "Your work is saved on this phone and will upload by itself.",
}) {
  return <Banner icon="cloud-offline-outline" title="You're offline." message={message} />;
}
