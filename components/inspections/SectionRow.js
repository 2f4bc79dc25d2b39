import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { SEVERITY_TONES } from "../../constants/severity";
import { SIZES, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";
import ChecklistCell from "./ChecklistCell";

const STATE_LABELS = { no_issues: "No issues", unchecked: "To check" };

function getStateIcon(sectionState, highestSeverity) {
  if (sectionState === "no_issues") return { name: "checkmark-circle", color: "success" };
  if (sectionState === "unchecked") return { name: "ellipse-outline", color: "textSecondary" };
  return {
    name: highestSeverity === "high" ? "warning" : "alert-circle",
    color: SEVERITY_TONES[highestSeverity] ?? "textSecondary",
  };
}

function SectionRow({ category, sectionState, highestSeverity, onToggleNoIssues, onAddFinding }) {
  const title = LABELS.category[category];
  const hasFindings = sectionState === "has_findings";
  const isChecked = sectionState !== "unchecked";
  const content = (
    <>
      <Icon size={26} {...getStateIcon(sectionState, highestSeverity)} />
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
