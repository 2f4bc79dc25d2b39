import { joinDetails } from "../../domain/measurements/formatQuantity";
import { describeHistoryEntry } from "../../domain/repairs/formatDefect";
import { getReportTitle } from "../../domain/reports/formatReport";
import { formatDate } from "../../utils/formatDate";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

/** A defect's `history`, newest first. */
export default function DefectHistory({ history, timeZone, getAuthorName, onPressEntry }) {
  const rows = history.map((entry, index) => {
    const { title, icon, tone } = describeHistoryEntry(entry);
    const source =
      entry.reportType === "inspection" ? getReportTitle(entry) : getAuthorName(entry.authorId);
    const details = joinDetails(formatDate(entry.time, timeZone), source);
    return (
      <ListRow
        key={index}
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={`${details}\n${entry.note}`.trim()}
        onPress={() => onPressEntry(entry)}
      />
    );
  });
  return <Card layout="rows">{rows.reverse()}</Card>;
}
