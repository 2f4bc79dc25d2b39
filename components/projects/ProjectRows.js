import { describeSite } from "../../domain/projects/projectMessages";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

/** A short list from which to choose a project. `entries` come from locateProjects. */
export default function ProjectRows({ entries, units, onSelect }) {
  return (
    <Card layout="rows">
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<IconTile icon="business-outline" tone="neutral" />}
          title={entry.project.name}
          subtitle={describeSite(entry, units)}
          onPress={() => onSelect(entry.project)}
        />
      ))}
    </Card>
  );
}
