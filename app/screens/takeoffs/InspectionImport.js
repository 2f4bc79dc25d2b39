import { useState } from "react";

import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import MenuSheet from "../../../components/ui/MenuSheet";
import { LIMITS } from "../../../constants/catalog";
import { useReportHistory } from "../../../hooks/reports/useReports";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { formatReportDate, getReportTitle } from "../../../domain/reports/formatReport";
import { createItemsFromFindings } from "../../../domain/takeoffs/takeoffItems";

function describeImport(newCount, measuredCount) {
  if (newCount === 0) return "Already in this takeoff";
  return formatCount(
    newCount,
    newCount < measuredCount ? "more measured finding" : "measured finding",
  );
}

/** Turns the measured findings of one of the project's inspections into takeoff lines. */
export default function InspectionImport({ editor }) {
  const { report: takeoff, project, updateReport } = editor;
  const { createId } = useServices();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: inspections = [] } = useReportHistory("inspection", project.id);

  function addItems(items) {
    const newItems = items.map((item) => ({ ...item, id: createId() }));
    updateReport((draft) => {
      draft.items.push(...newItems);
    });
    const removeNewItems = () =>
      updateReport((draft) => {
        draft.items = draft.items.filter((item) => !newItems.some(({ id }) => id === item.id));
      });
    showToast({
      message: `${formatCount(items.length, "line")} added`,
      actionLabel: "Undo",
      onAction: removeNewItems,
    });
  }

  const menuItems = inspections.map((inspection) => {
    const measuredCount = createItemsFromFindings(inspection.findings).length;
    const items = createItemsFromFindings(inspection.findings, takeoff.items, inspection.roof);
    return (
      measuredCount > 0 && {
        label: `${getReportTitle(inspection)}, ${formatReportDate(inspection, project.timeZone)}`,
        description: describeImport(items.length, measuredCount),
        icon: "clipboard-outline",
        isDisabled: items.length === 0 || takeoff.items.length + items.length > LIMITS.maxLineCount,
        onPress: () => addItems(items),
      }
    );
  });

  if (!menuItems.some(Boolean)) return null;
  return (
    <Card layout="flush">
      <ListRow
        leading={<IconTile icon="clipboard" />}
        title="Start from an inspection"
        subtitle="Turn its findings into lines"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isVisible={isMenuOpen}
        title="Start from an inspection"
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}
