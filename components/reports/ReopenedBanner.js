import Banner from "../ui/Banner";

/** Shows the admin's reason on a reopened draft. */
export default function ReopenedBanner({ report, ...bannerProps }) {
  const quotedReason = report.reopenReason ? `“${report.reopenReason}” ` : "";
  return (
    <Banner
      icon="create-outline"
      title="Being revised."
      message={`${quotedReason}Viewers and the PDF keep the last submitted version.`}
      {...bannerProps}
    />
  );
}
