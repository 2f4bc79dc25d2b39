import { Keyboard } from "react-native";

import CommentComposer from "../../../components/reports/CommentComposer";
import CommentRow from "../../../components/reports/CommentRow";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useKeyboardHeight } from "../../../components/ui/useKeyboardHeight";
import { useEndAnchor } from "../../../components/ui/useEndAnchor";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuthorName } from "../../../hooks/reports/useAuthorName";
import { useCommentDraft } from "../../../hooks/reports/useCommentDraft";
import { useComments } from "../../../hooks/reports/useComments";
import { useProject } from "../../../hooks/projects/useProject";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useReport } from "../../../hooks/reports/useReport";
import { useSession } from "../../../hooks/useSession";
import { SPACING } from "../../../styles/theme";
import { hasCapability } from "../../../domain/permissions";
import { describeCommentReaders } from "../../../domain/reports/reportViewers";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import MissingRecordScreen from "../MissingRecordScreen";
import QueryFallback from "../QueryFallback";

export default function CommentsScreen({ route }) {
  const { reportId } = route.params;
  const reportQuery = useReport(reportId);
  const { data: report } = reportQuery;
  const projectQuery = useProject(report?.projectId);
  const commentsQuery = useComments(reportId);
  const getAuthorName = useAuthorName();
  const refreshProps = usePullToRefresh();
  const isStaff = hasCapability(useSession().user, "readDrafts");
  const [draft, updateDraft] = useCommentDraft(reportId, report?.state === "draft");
  const isInternal = isStaff && draft.isInternal;
  const keyboardHeight = useKeyboardHeight();
  const { anchorToEnd, listProps } = useEndAnchor();
  useScreenHeader({ title: "Comments", subtitle: report && getReportTitle(report) });

  const send = useAsyncAction(async () => {
    anchorToEnd();
    await commentsQuery.addComment({ text: draft.text, isInternal });
    updateDraft({ text: "" });
    Keyboard.dismiss();
  });

  if (!projectQuery.data)
    return <MissingRecordScreen query={report ? projectQuery : reportQuery} recordName="report" />;

  const footer = (
    <CommentComposer
      text={draft.text}
      isInternal={isInternal}
      canChooseReaders={isStaff}
      readersNote={describeCommentReaders(report, projectQuery.data, { isStaff, isInternal })}
      onChange={updateDraft}
      onSend={send.run}
    />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        {...listProps}
        data={commentsQuery.data}
        renderItem={({ item: comment }) => (
          <CommentRow
            comment={comment}
            authorName={getAuthorName(comment.authorId)}
            timeZone={projectQuery.data.timeZone}
          />
        )}
        ListEmptyComponent={
          commentsQuery.data ? (
            <EmptyState
              icon="chatbubbles-outline"
              title="No comments yet"
              message="Ask a question or leave a note."
            />
          ) : (
            <QueryFallback query={commentsQuery} />
          )
        }
        paddingBottom={SPACING.lg + keyboardHeight}
        {...refreshProps}
      />
    </Screen>
  );
}
