import { StyleSheet, View } from "react-native";

import { LABELS } from "../../constants/catalog";
import { LAYOUT, SPACING, useColors } from "../../styles/theme";
import { formatExtent } from "../../domain/inspections/findingExtent";
import { getFindingTitle } from "../../domain/inspections/findings";
import { joinDetails } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import FindingNumber from "../ui/FindingNumber";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import SeverityBadge from "../ui/SeverityBadge";
import { CHANGE_BADGES } from "./ChangesCard";

/** A finding in the report view. `photos`, `earlierFinding` and `voiceNotes` are elements, and `change` is its group of groupChanges, if any. */
export default function FindingReportCard({
  finding,
  number,
  locationText,
  change,
  units,
  isHighlighted,
  photos,
  earlierFinding,
  voiceNotes,
  onFindSpot,
  onShowHistory,
  onShare,
}) {
  const colors = useColors();
  const title = getFindingTitle(finding);
  const categoryLabel = LABELS.category[finding.category];
  const isFromAi = finding.source === "ai_accepted";
  const hasText = Boolean(
    change || locationText || earlierFinding || isFromAi || finding.note || finding.recommendation,
  );
  return (
    <Card
      layout="flush"
      role="group"
      aria-label={`Finding ${number}${isHighlighted ? ", opened from the link" : ""}`}
      style={isHighlighted && { borderWidth: 2, borderColor: colors.primary }}
    >
      <ListRow
        leading={<FindingNumber number={number} severity={finding.severity} />}
        title={title}
        subtitle={joinDetails(
          title !== categoryLabel && categoryLabel,
          formatExtent(finding, units),
        )}
        badge={<SeverityBadge severity={finding.severity} />}
      />
      {photos}
      {hasText && (
        <View style={[styles.texts, finding.photoIds.length === 0 && styles.textsBelowTitle]}>
          {change && <Badge {...CHANGE_BADGES[change]} style={styles.badge} />}
          {locationText ? (
            <View style={LAYOUT.row}>
              <Icon name="location-outline" size={17} color="textSecondary" />
              <AppText variant="small" style={LAYOUT.shrink}>
                {locationText}
              </AppText>
            </View>
          ) : null}
          {isFromAi && (
            <Badge
              tone="ai"
              icon="sparkles"
              label="AI suggestion, accepted by the inspector"
              style={styles.badge}
            />
          )}
          {finding.note ? (
            <AppText selectable variant="small">
              {finding.note}
            </AppText>
          ) : null}
          {finding.recommendation ? (
            <View style={LAYOUT.row}>
              <Icon name="construct-outline" size={17} color="textSecondary" />
              <AppText variant="small" weight="semibold" style={LAYOUT.shrink}>
                {finding.recommendation}
              </AppText>
            </View>
          ) : null}
          {earlierFinding}
        </View>
      )}
      {voiceNotes}
      <View style={[styles.actions, { borderTopColor: colors.border }]}>
        {onFindSpot && (
          <Button
            variant="plain"
            icon="navigate-outline"
            label="Find this spot"
            onPress={onFindSpot}
          />
        )}
        {onShowHistory && (
          <Button
            variant="plain"
            label="History"
            aria-label={`History of finding ${number}`}
            onPress={onShowHistory}
          />
        )}
        <Button
          variant="plain"
          icon="link-outline"
          label="Share"
          aria-label={`Share finding ${number}`}
          onPress={onShare}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm, padding: SPACING.card },
  textsBelowTitle: { paddingTop: 0 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    borderTopWidth: 1,
  },
  badge: { alignSelf: "flex-start" },
});
