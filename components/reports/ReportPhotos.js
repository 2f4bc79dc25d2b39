import Card from "../ui/Card";
import SectionTitle from "../ui/SectionTitle";
import PhotoCarousel from "./PhotoCarousel";

/** A titled PhotoCarousel; nothing without photos. */
export default function ReportPhotos({ title = "Photos", ...carouselProps }) {
  if (carouselProps.photoIds.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card layout="flush">
        <PhotoCarousel {...carouselProps} />
      </Card>
    </>
  );
}
