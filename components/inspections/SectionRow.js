import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { SIZES, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";
import ChecklistCell from "./ChecklistCell";

const STATE_LABELS = { no_issues: "No issues", unchecked: "To check" };

function SectionRow({ category, sectionState, onToggleNoIssues, onAddFinding }) {
  const title = LABELS.category[category];
  const hasFindings = sectionState === "has_findings";
  const isChecked = sectionState !== "unchecked";
  const content = (
    <>
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isChecked ? "success" : "textSecondary"}
      />
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {STATE_LABELS[sectionState]}
        </AppText>
      </View>
    </>
  );

  return (
    <ChecklistCell isFirst isLast={!hasFindings}>
      <View style={styles.row}>
        {hasFindings ? (
          <View style={styles.body}>{content}</View>
        ) : (
          <Touchable
            role="checkbox"
            aria-label={`${title}: no issues`}
            aria-checked={isChecked}
            onPress={() => onToggleNoIssues(category, !isChecked)}
            style={styles.body}
          >
            {content}
          </Touchable>
        )}
        <IconButton
          icon="add-circle-outline"
          size={28}
          label={`Add finding to ${title}`}
          onPress={() => onAddFinding(category)}
        />
      </View>
    </ChecklistCell>
  );
}

export default memo(SectionRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 2 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingLeft: SPACING.card,
  },
});
