import { LABELS } from "../../constants/catalog";
import Badge from "../ui/Badge";

const STATUS_TONES = { active: "success", on_hold: "warning", closed: "neutral" };

export default function ProjectStatusBadge({ status }) {
  return <Badge label={LABELS.projectStatus[status]} tone={STATUS_TONES[status]} />;
}
