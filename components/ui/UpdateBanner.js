import Banner from "./Banner";

/** `notice` comes from getUpdateNotice. */
export default function UpdateBanner({ notice }) {
  return (
    <Banner
      icon="arrow-up-circle-outline"
      title={`${notice.title}.`}
      message={`${notice.instruction} Until then, your work is saved on this phone and waits to upload.`}
    />
  );
}
