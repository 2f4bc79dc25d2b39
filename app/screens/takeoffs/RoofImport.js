import { useMemo } from "react";

import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import { LIMITS } from "../../../constants/catalog";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import {
  applyItemChanges,
  compareRoofItems,
  createItemsFromRoof,
} from "../../../domain/takeoffs/roofItems";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";

/** "3 lines added, 1 line changed", or "" without changes. */
function describeChanges(changes) {
  return Object.entries(changes)
    .filter(([, items]) => items.length > 0)
    .map(([verb, items]) => `${formatCount(items.length, "line")} ${verb}`)
    .join(", ");
}

function getRowProps(hasRoofItems, hasChanges) {
  if (!hasRoofItems)
    return { title: "Start from the roof", subtitle: "Its areas, outer perimeter and counts" };
  return hasChanges
    ? { title: "Update from the roof", subtitle: "Quantities that you typed stay" }
    : {
        title: "The roof is in this takeoff",
        trailing: <Icon name="checkmark-circle" color="success" />,
      };
}

/** Turns the project's roof into takeoff lines, and brings those lines up to date on a repeat. */
export default function RoofImport({ editor }) {
  const { report: takeoff, project, updateReport } = editor;
  const { createId } = useServices();
  const { units } = usePreferences();
  const showToast = useToast();
  const { data: roof } = useRoof(project.id);
  const roofItems = useMemo(() => (roof ? createItemsFromRoof(roof, units) : []), [roof, units]);
  if (roofItems.length === 0) return null;

  const changes = compareRoofItems(takeoff.items, roofItems);
  const message = describeChanges(changes);

  function importRoof() {
    const { changed, removed } = changes;
    const added = changes.added.map((item) => ({ ...item, id: createId() }));
    if (takeoff.items.length + added.length - removed.length > LIMITS.maxLineCount) {
      showToast({ message: `A takeoff holds ${LIMITS.maxLineCount} lines. Start another.` });
      return;
    }
    const previousItems = takeoff.items.filter(({ id }) => changed.some((item) => item.id === id));
    const reversal = { added: removed, changed: previousItems, removed: added };
    updateReport((draft) => applyItemChanges(draft, { added, changed, removed }));
    showToast({
      message,
      actionLabel: "Undo",
      onAction: () => updateReport((draft) => applyItemChanges(draft, reversal)),
    });
  }

  return (
    <Card layout="flush">
      <ListRow
        leading={<IconTile icon="map" />}
        onPress={message ? importRoof : undefined}
        {...getRowProps(
          takeoff.items.some(({ roofSource }) => roofSource),
          Boolean(message),
        )}
      />
    </Card>
  );
}
