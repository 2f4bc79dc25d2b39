import Banner from "../../../components/ui/Banner";
import { formatCount } from "../../../domain/measurements/formatQuantity";

/** `counts` is the data of useUnsyncedWork. `consequence` says what happens to that work. */
export default function UnsyncedWorkWarning({ counts, consequence, ...bannerProps }) {
  if (!counts?.totalCount) return null;

  const { totalCount, uploadCount } = counts;
  const changeCount = totalCount - uploadCount;
  const amounts = [
    uploadCount > 0 && formatCount(uploadCount, "upload"),
    changeCount > 0 && formatCount(changeCount, "change"),
  ];
  const title = `${amounts.filter(Boolean).join(" and ")} ${totalCount === 1 ? "is" : "are"} only on this phone.`;
  return (
    <Banner icon="cloud-upload-outline" title={title} message={consequence} {...bannerProps} />
  );
}
