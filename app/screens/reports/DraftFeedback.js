import { useNavigation } from "@react-navigation/native";

import ReopenedBanner from "../../../components/reports/ReopenedBanner";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import { useComments } from "../../../hooks/reports/useComments";
import { formatCount } from "../../../domain/measurements/formatQuantity";

/** What others wrote about the draft `report`: the reason for reopening it, and its comments. */
export default function DraftFeedback({ report, style }) {
  const navigation = useNavigation();
  const { data: comments = [] } = useComments(report.id);
  return (
    <>
      {report.isBeingRevised && <ReopenedBanner report={report} style={style} />}
      {comments.length > 0 && (
        <Card layout="flush" style={style}>
          <ListRow
            icon="chatbubble-outline"
            color="link"
            title={formatCount(comments.length, "comment")}
            onPress={() => navigation.navigate("Comments", { reportId: report.id })}
          />
        </Card>
      )}
    </>
  );
}
