import SwitchRow from "../../../components/form/SwitchRow";
import OptionRow from "../../../components/settings/OptionRow";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import ListRow from "../../../components/ui/ListRow";
import { useBiometricKind } from "../../../hooks/auth/useBiometricKind";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useSpeechModel } from "../../../hooks/settings/useSpeechModel";
import { useServices } from "../../../hooks/useServices";
import { useSaveSetting } from "./useSaveSetting";

const UNIT_OPTIONS = [
  { value: "imperial", label: "Feet, °F", description: "Square feet, feet and miles per hour" },
  {
    value: "metric",
    label: "Metres, °C",
    description: "Square metres, metres and kilometres per hour",
  },
];
const PHOTO_QUALITY_OPTIONS = [
  {
    value: "standard",
    label: "Standard",
    description: "5 megapixels. Sharp in reports, and quick on a weak signal.",
  },
  {
    value: "full",
    label: "Full resolution",
    description: "Up to 50 megapixels. Uses more storage and mobile data.",
  },
];

export default function PhoneSettings({ canWrite, onReportProblem }) {
  const { biometrics } = useServices();
  const { units, photoQuality, isBiometricEnabled, setPreference } = usePreferences();
  const biometricKind = useBiometricKind();
  const speechModel = useSpeechModel();
  const savePreference = useSaveSetting(setPreference);

  const saveBiometricPreference = useSaveSetting(async (name, isEnabled) => {
    if (isEnabled && (await biometrics.authenticate()) !== "success") return;
    await setPreference(name, isEnabled);
    await setPreference("hasSeenBiometricOffer", true);
  });

  return (
    <Card layout="rows">
      <SwitchRow
        title={`Unlock with ${biometricKind?.name ?? "face or fingerprint"}`}
        subtitle={biometricKind ? null : "Set it up in your phone's settings first"}
        value={isBiometricEnabled}
        isDisabled={!biometricKind && !isBiometricEnabled}
        onChange={(isEnabled) => saveBiometricPreference("isBiometricEnabled", isEnabled)}
      />
      <OptionRow
        title="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => savePreference("units", value)}
      />
      {canWrite && (
        <OptionRow
          title="Photo quality"
          options={PHOTO_QUALITY_OPTIONS}
          value={photoQuality}
          onChange={(value) => savePreference("photoQuality", value)}
        />
      )}
      {canWrite && speechModel.isMissing && (
        <ListRow
          title="Download offline dictation"
          subtitle={
            speechModel.isDownloading
              ? "Downloading…"
              : "Transcribe voice notes on this phone, without a signal"
          }
          trailing={
            speechModel.isDownloading ? null : <Icon name="download-outline" color="link" />
          }
          onPress={speechModel.downloadModel}
        />
      )}
      <ListRow aria-label="Report a problem" title="Report a problem" onPress={onReportProblem} />
    </Card>
  );
}
