import { useState } from "react";

import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

const PAGE_SIZE = 30;

/** The keptChanges of describeMerge, a page at a time. */
export default function KeptChangesCard({ changes }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = changes.length - visibleCount;
  return (
    <Card layout="rows">
      {changes.slice(0, visibleCount).map(({ icon, tone, title, detail, source }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={[detail, source].filter(Boolean).join("\n")}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
