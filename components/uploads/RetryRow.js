import { StyleSheet, View } from "react-native";

import Button from "../ui/Button";
import ListRow from "../ui/ListRow";

/** A ListRow with an optional retry button, which moves below the row when the two do not fit. */
export default function RetryRow({ retryLabel, onRetry, ...rowProps }) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow trailing={onRetry ? null : undefined} {...rowProps} />
      </View>
      {onRetry && <Button variant="plain" label={retryLabel} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  row: { flexGrow: 1, flexBasis: 220 },
});
