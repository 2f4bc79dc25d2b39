import { formatCount } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";

/** Says which photos `plan` does not draw to scale. */
export default function PlanOmissions({ plan: { unlocatedCount, outlierCount } }) {
  const sentences = [
    unlocatedCount > 0 &&
      formatCount(
        unlocatedCount,
        "photo has no location and isn't shown.",
        "photos have no location and aren't shown.",
      ),
    outlierCount > 0 &&
      formatCount(
        outlierCount,
        "far-away photo is marked at the edge.",
        "far-away photos are marked at the edge.",
      ),
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {sentences.join("\n")}
    </AppText>
  );
}
