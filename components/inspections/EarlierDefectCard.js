import { StyleSheet, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { describeLastFinding, TREND_OPTIONS } from "../../domain/inspections/earlierDefects";
import { getFindingTitle } from "../../domain/inspections/findings";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { LAYOUT, SPACING } from "../../styles/theme";
import Field from "../form/Field";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import SegmentedControl from "../ui/SegmentedControl";
import { useIsTextOversized } from "../ui/useIsTextOversized";
import DatedThumbnail from "./DatedThumbnail";
import { getSeverityOptions } from "./SeverityField";

const ANSWER_OPTIONS = [...TREND_OPTIONS, { value: "gone", label: "Gone" }];

function AnswerActions({ finding, onTakePhoto, onOpenFinding, onClear }) {
  const photoCount = finding?.photoIds.length;
  return (
    <View style={[LAYOUT.wrapRow, styles.actions]}>
      {!finding && (
        <AppText variant="small" color="textSecondary" style={[LAYOUT.fill, styles.notice]}>
          Closes when you submit
        </AppText>
      )}
      {photoCount === 0 && (
        <Button variant="plain" icon="camera" label="New photo" onPress={onTakePhoto} />
      )}
      {photoCount > 0 && (
        <Badge
          tone="success"
          icon="checkmark"
          label={formatCount(photoCount, "new photo")}
          style={styles.notice}
        />
      )}
      {finding && <Button variant="plain" label="Edit" onPress={onOpenFinding} />}
      <Button variant="plain" label="Clear" onPress={onClear} />
    </View>
  );
}

/** An open `defect` with its `answer`. `finding` is the one that Same or Worse has added. */
export default function EarlierDefectCard({
  defect,
  photo,
  sectionText,
  distanceText,
  answer,
  timeZone,
  units,
  onAnswer,
  onPressPhoto,
  onFindSpot,
  onChangeSeverity,
  ...actionProps
}) {
  const isStacked = useIsTextOversized();
  const title = getFindingTitle(defect);
  const severity = actionProps.finding?.severity;
  const details = [describeLastFinding(defect, timeZone, units), sectionText, distanceText];
  return (
    <Card role="group" aria-label={title}>
      <View style={[styles.header, !isStacked && styles.row]}>
        {photo && <DatedThumbnail photo={photo} timeZone={timeZone} onPress={onPressPhoto} />}
        <View style={!isStacked && LAYOUT.fill}>
          <View style={styles.row}>
            <AppText weight="semibold" style={LAYOUT.fill}>
              {title}
            </AppText>
            {onFindSpot && (
              <IconButton
                icon="navigate-outline"
                label="Find this spot"
                onPress={onFindSpot}
                style={styles.findButton}
              />
            )}
          </View>
          <AppText variant="small" color="textSecondary">
            {details.filter(Boolean).join("\n")}
          </AppText>
          {["temporary", "deferred"].includes(defect.status) && (
            <Badge
              tone="warning"
              label={LABELS.defectStatus[defect.status]}
              style={styles.status}
            />
          )}
        </View>
      </View>
      <SegmentedControl
        label={`${title} today`}
        options={ANSWER_OPTIONS}
        value={answer}
        onChange={onAnswer}
      />
      {answer === "worse" && (
        <Field label="Severity now">
          <SegmentedControl
            label={`${title}, severity now`}
            options={getSeverityOptions(severity)}
            value={severity}
            onChange={onChangeSeverity}
          />
        </Field>
      )}
      {answer && <AnswerActions onClear={() => onAnswer(null)} {...actionProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "stretch", gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  findButton: { margin: -SPACING.md },
  notice: { marginLeft: SPACING.md },
  status: { alignSelf: "flex-start", marginTop: SPACING.xs },
  actions: {
    justifyContent: "space-between",
    columnGap: 0,
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
