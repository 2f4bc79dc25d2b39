import { TextInput, View } from "react-native";

import { createStyles, FONTS, RADII, SIZES, SPACING, useColors } from "../../styles/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

export default function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
