import { StyleSheet, View } from "react-native";

import { describeObservation } from "../../domain/analysis/analysis";
import { getFindingTitle } from "../../domain/inspections/findings";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";

/** An accepted or dismissed suggestion. */
export default function DecisionCard({ suggestion, onOpenFinding, onUndo }) {
  const { finding, findingIndex } = suggestion;
  const title = finding ? getFindingTitle(finding) : describeObservation(suggestion).title;
  const relation = finding?.observationId === suggestion.id ? "Added as" : "Same as";
  return (
    <Card layout="flush" style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          leading={
            <Icon
              name={finding ? "checkmark-circle" : "close-circle-outline"}
              color={finding ? "success" : "textSecondary"}
              size={28}
            />
          }
          title={title}
          subtitle={finding ? `${relation} finding ${findingIndex + 1}` : "Dismissed"}
          onPress={finding && (() => onOpenFinding(finding.id))}
          trailing={null}
        />
      </View>
      <Button variant="plain" label="Undo" aria-label={`Undo: ${title}`} onPress={onUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  summary: { flexGrow: 1, flexBasis: 200 },
});
