import { useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import TextField from "../../../components/form/TextField";
import CommentRow from "../../../components/reports/CommentRow";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useKeyboardHeight } from "../../../components/ui/useKeyboardHeight";
import { LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuthorName } from "../../../hooks/reports/useAuthorName";
import { useCommentDraft } from "../../../hooks/reports/useCommentDraft";
import { useComments } from "../../../hooks/reports/useComments";
import { useProject } from "../../../hooks/projects/useProject";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useReport } from "../../../hooks/reports/useReport";
import { LAYOUT, SIZES, SPACING } from "../../../styles/theme";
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
  const [text, setText] = useCommentDraft(reportId);
  const keyboardHeight = useKeyboardHeight();
  const listRef = useRef(null);
  useScreenHeader({ title: "Comments", subtitle: report && getReportTitle(report) });

  const send = useAsyncAction(async () => {
    await commentsQuery.addComment(text);
    setText("");
    Keyboard.dismiss();
  });

  if (!projectQuery.data)
    return <MissingRecordScreen query={report ? projectQuery : reportQuery} recordName="report" />;

  const footer = (
    <View style={styles.composer}>
      <TextField
        aria-label="Comment"
        placeholder="Write a comment"
        multiline
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.maxCommentLength}
        style={LAYOUT.fill}
        inputStyle={styles.input}
      />
      <Button label="Send" isDisabled={text.trim() === ""} onPress={send.run} />
    </View>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        ref={listRef}
        data={commentsQuery.data}
        onContentSizeChange={() => listRef.current?.scrollToEnd({ animated: false })}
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
              message="Ask a question or leave a note. Everyone on this project can read it."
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

const styles = StyleSheet.create({
  composer: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  input: { minHeight: SIZES.button, maxHeight: 140 },
});
