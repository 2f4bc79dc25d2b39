import MenuSheet from "../../../components/ui/MenuSheet";
import { useReportSharing } from "../../../hooks/reports/useReportSharing";

/**
 * Shares a link to the defect `defectId` through `report`, that of its latest event. `pair` is
 * `[beforePhoto, afterPhoto]`, or null.
 */
export default function DefectShareMenu({ defectId, report, project, pair, onSharePair, onClose }) {
  const { shareLink } = useReportSharing(report, project);
  const items = [
    pair && {
      label: "Share before and after",
      icon: "images-outline",
      description: "One picture, with both times and positions",
      isDisabled: !pair.every(({ previewSource }) => previewSource),
      onPress: () => onSharePair(pair),
    },
    {
      label: "Share a link",
      icon: "link-outline",
      description: "Opens this defect and its history",
      onPress: () => shareLink({ defectId }),
    },
  ];
  return <MenuSheet title="Share defect" items={items} onClose={onClose} />;
}
