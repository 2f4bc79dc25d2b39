import Badge from "../ui/Badge";

export default function WatertightBadge({ isRoofWatertight }) {
  if (isRoofWatertight === null) return null;
  return isRoofWatertight ? (
    <Badge tone="success" icon="shield-checkmark" label="Left watertight" />
  ) : (
    <Badge tone="error" icon="warning" label="Not left watertight" />
  );
}
