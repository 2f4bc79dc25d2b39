import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import SectionTitle from "../ui/SectionTitle";

/** `issues` are `{key, title, subtitle?, isBlocking?, onPress?}`. */
export default function ReviewIssues({ title, issues, onPressIssue }) {
  if (issues.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card layout="rows">
        {issues.map((issue) => (
          <ListRow
            key={issue.key}
            leading={
              issue.isBlocking ? (
                <Icon name="alert-circle" color="error" />
              ) : (
                <Icon name="information-circle-outline" color="warning" />
              )
            }
            title={issue.title}
            subtitle={issue.subtitle}
            onPress={issue.onPress ?? (() => onPressIssue(issue))}
          />
        ))}
      </Card>
    </>
  );
}
