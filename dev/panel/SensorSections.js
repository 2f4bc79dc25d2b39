import { Section, SettingChoice, SettingNumber, SettingSwitch } from "./controls";

const PERMISSION_LABELS = {
  cameraPermission: "Camera",
  locationPermission: "Location",
  microphonePermission: "Microphone",
  notificationPermission: "Notifications",
};
const PERMISSION_OPTIONS = [
  ["undetermined", "Ask"],
  ["granted", "Allowed"],
  ["denied", "Denied"],
];
const RECOGNIZER_OPTIONS = [
  ["unsupported", "None"],
  ["downloadable", "Missing"],
  ["ready", "Installed"],
];
const BIOMETRIC_KIND_OPTIONS = [
  ["face", "Face"],
  ["fingerprint", "Fingerprint"],
  [null, "None"],
];
const BIOMETRIC_RESULT_OPTIONS = [
  ["prompt", "Ask"],
  ["success", "Pass"],
  ["failed", "Fail"],
  ["lockout", "Lockout"],
];

export default function SensorSections() {
  return (
    <>
      <Section title="Position">
        <div className="pair">
          <SettingNumber name="lat" label="Latitude" min={-90} max={90} />
          <SettingNumber name="lng" label="Longitude" min={-180} max={180} />
          <SettingNumber name="accuracyM" label="Accuracy (m)" min={0} />
          <SettingNumber name="headingDeg" label="Heading (°)" min={0} max={359} />
        </div>
        <SettingSwitch name="hasGpsSignal" label="GPS signal" />
        <SettingSwitch name="isWalking" label="Walk around this point" />
        <SettingSwitch name="isLocationPrecise" label="Precise location" />
      </Section>
      <Section title="Permissions">
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <SettingChoice key={name} name={name} label={label} options={PERMISSION_OPTIONS} />
        ))}
      </Section>
      <Section title="Dictation">
        <SettingChoice name="recognizerStatus" label="Speech model" options={RECOGNIZER_OPTIONS} />
      </Section>
      <Section title="Biometrics">
        <SettingChoice name="biometricKind" label="Sensor" options={BIOMETRIC_KIND_OPTIONS} />
        <SettingChoice name="biometricResult" label="Result" options={BIOMETRIC_RESULT_OPTIONS} />
      </Section>
    </>
  );
}
