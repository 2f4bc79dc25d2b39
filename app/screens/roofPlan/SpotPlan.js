import { useMemo } from "react";

import RoofPlan from "../../../components/roofPlan/RoofPlan";
import { useBackgroundSource } from "../../../hooks/roofPlan/useBackgroundSource";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { usePreferences } from "../../../hooks/settings/usePreferences";

/** The roof with one located `photo` and the user's `location`. */
export default function SpotPlan({ photo, location }) {
  const { units } = usePreferences();
  const { data: roof } = useRoof(photo.projectId);
  const photos = useMemo(() => [photo], [photo]);
  return (
    <RoofPlan
      roof={roof}
      photos={photos}
      targetPhotoId={photo.id}
      backgroundSource={useBackgroundSource(roof)}
      location={location}
      units={units}
      height={220}
    />
  );
}
