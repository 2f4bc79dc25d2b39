import Badge from "../ui/Badge";

const STATE_BADGES = {
  draft: { label: "Draft", tone: "link" },
  submitted: { label: "Submitted", tone: "success", icon: "checkmark-circle" },
  locked: { label: "Locked", tone: "success", icon: "lock-closed" },
  final: { label: "Final", tone: "success", icon: "lock-closed" },
};

export default function ReportStateBadge({ report }) {
  if (report.rejection) return <Badge label="Not accepted" tone="error" icon="alert-circle" />;
  if (report.state !== "draft" && !report.isOnServer)
    return <Badge label="To upload" tone="link" icon="cloud-upload" />;
  if (report.isBeingRevised) return <Badge label="Being revised" tone="warning" icon="create" />;
  return <Badge {...STATE_BADGES[report.state]} />;
}
