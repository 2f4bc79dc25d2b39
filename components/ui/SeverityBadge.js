import { LABELS } from "../../constants/catalog";
import { SEVERITY_ICONS, SEVERITY_TONES } from "../../constants/severity";
import Badge from "./Badge";

/** Shows "High", or "2 high" when `count` is given. */
export default function SeverityBadge({ severity, count }) {
  if (!severity) return <Badge label="No severity" />;
  const label = count === undefined ? LABELS.severity[severity] : `${count} ${severity}`;
  return <Badge label={label} tone={SEVERITY_TONES[severity]} icon={SEVERITY_ICONS[severity]} />;
}
