import { Image } from "expo-image";
import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import Field from "../form/Field";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

export default function ScreenshotField({ uri, onSelectScreen, onRemove }) {
  const styles = useStyles();
  return (
    <Field label="Screenshot (optional)">
      {uri ? (
        <Card style={styles.card}>
          <Image
            accessible
            accessibilityLabel="Attached screenshot"
            source={{ uri }}
            contentFit="contain"
            style={styles.image}
          />
          <View style={[LAYOUT.fill, styles.actions]}>
            <Button
              variant="secondary"
              label="Retake"
              aria-label="Retake screenshot"
              onPress={onSelectScreen}
            />
            <Button
              variant="plainDanger"
              label="Remove"
              aria-label="Remove screenshot"
              onPress={onRemove}
            />
          </View>
        </Card>
      ) : (
        <Card layout="rows">
          <ListRow
            aria-label="Add a screenshot"
            title="Add a screenshot"
            subtitle="Go to the screen where it happened"
            leading={<IconTile icon="scan" />}
            onPress={onSelectScreen}
          />
        </Card>
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  image: {
    width: 96,
    height: 208,
    borderWidth: 1,
    borderRadius: RADII.photo,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  actions: { gap: SPACING.sm },
}));
