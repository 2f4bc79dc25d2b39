import Card from "../ui/Card";
import CardHeader from "../ui/CardHeader";
import ListRow from "../ui/ListRow";

/** Read-only `rows` of `{title, subtitle?, value?}` under a header; nothing without rows. */
export default function LinesCard({ rows, ...headerProps }) {
  if (rows.length === 0) return null;
  return (
    <Card layout="rows">
      <CardHeader {...headerProps} />
      {rows.map((row, index) => (
        <ListRow key={index} {...row} />
      ))}
    </Card>
  );
}
