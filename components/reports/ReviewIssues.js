import { useState } from "react";

import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import SectionTitle from "../ui/SectionTitle";

const COLLAPSED_ROW_COUNT = 4;

/** `issues` are `{key, title, subtitle?, isBlocking?, onPress?}`. */
export default function ReviewIssues({ title, issues, onPressIssue }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (issues.length === 0) return null;

  const isCollapsed = !isExpanded && issues.length > COLLAPSED_ROW_COUNT;
  const visibleIssues = isCollapsed ? issues.slice(0, COLLAPSED_ROW_COUNT - 1) : issues;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card layout="rows">
        {visibleIssues.map((issue) => (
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
        {isCollapsed && (
          <Button
            variant="plain"
            label={`Show ${issues.length - visibleIssues.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
