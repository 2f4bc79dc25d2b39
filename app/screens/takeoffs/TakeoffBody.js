import { View } from "react-native";

import ReportPhotos from "../../../components/reports/ReportPhotos";
import ReportStateBadge from "../../../components/reports/ReportStateBadge";
import TakeoffDetails from "../../../components/takeoffs/TakeoffDetails";
import AppText from "../../../components/ui/AppText";
import Screen from "../../../components/ui/Screen";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { LAYOUT } from "../../../styles/theme";
import { calculateTakeoffTotals } from "../../../domain/takeoffs/takeoffTotals";

export default function TakeoffBody({
  report: takeoff,
  project,
  photosById,
  photoNumbers,
  header,
  onPressPhoto,
}) {
  const { units } = usePreferences();
  return (
    <Screen>
      {header}
      <View style={LAYOUT.row}>
        <AppText role="heading" variant="heading" style={LAYOUT.fill}>
          Quantities
        </AppText>
        <ReportStateBadge report={takeoff} />
      </View>
      <TakeoffDetails takeoff={takeoff} totals={calculateTakeoffTotals(takeoff.items, units)} />
      <ReportPhotos
        photoIds={takeoff.photoIds}
        photosById={photosById}
        photoNumbers={photoNumbers}
        timeZone={project.timeZone}
        onPressPhoto={onPressPhoto}
      />
    </Screen>
  );
}
