import AppText from "../../../components/ui/AppText";
import Avatar from "../../../components/ui/Avatar";
import Banner from "../../../components/ui/Banner";
import Card from "../../../components/ui/Card";
import Icon from "../../../components/ui/Icon";
import ListRow from "../../../components/ui/ListRow";
import Sheet from "../../../components/ui/Sheet";
import { useReportViewers } from "../../../hooks/reports/useReportViewers";
import { getErrorMessage } from "../../../domain/errorMessages";
import { describeOpening, getReportViewers } from "../../../domain/reports/reportViewers";

/** The names come from the phone at once; only the server knows the openings. */
export default function ViewersSheet({ report, project, onClose }) {
  const { data: openings, error, retry } = useReportViewers(report.id);
  const viewers = openings ?? getReportViewers(report, project);
  const placeholder = error ? null : "Checking…";

  return (
    <Sheet title="Who has opened it" onClose={onClose}>
      {error && (
        <Banner message={getErrorMessage(error)} actionLabel="Try again" onAction={retry} />
      )}
      {viewers.length > 0 ? (
        <Card layout="rows">
          {viewers.map((viewer) => (
            <ListRow
              key={viewer.id}
              leading={<Avatar name={viewer.name} />}
              title={viewer.name}
              subtitle={openings ? describeOpening(viewer, report, project.timeZone) : placeholder}
              trailing={
                viewer.snapshotNumber === report.snapshotNumber && (
                  <Icon name="checkmark-circle" color="success" />
                )
              }
            />
          ))}
        </Card>
      ) : (
        <AppText color="textSecondary">
          No viewer receives this report yet. An admin can send it to someone from this menu.
        </AppText>
      )}
    </Sheet>
  );
}
