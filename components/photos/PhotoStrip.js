import { FlatList, View } from "react-native";

import { createStyles, RADII, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import PhotoThumbnail from "./PhotoThumbnail";

const TILE_SIZE = 85;
const TILE_GAP = 6;

/** One scrolling row of thumbnails, after an Add tile if `onAdd` is given. */
export default function PhotoStrip({ photos, onAdd, onPressPhoto, onLongPressPhoto }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {onAdd && (
        <Touchable aria-label="Add photos" onPress={onAdd} style={styles.addTile}>
          <Icon name="camera" size={26} color="link" />
          <AppText variant="caption" weight="semibold" color="link">
            Add
          </AppText>
        </Touchable>
      )}
      <FlatList
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.id}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
        renderItem={({ item: photo }) => (
          <PhotoThumbnail
            photo={photo}
            size={TILE_SIZE}
            onPress={() => onPressPhoto(photo)}
            onLongPress={onLongPressPhoto && (() => onLongPressPhoto(photo))}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexDirection: "row", gap: TILE_GAP },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.photo,
    backgroundColor: colors.linkTint,
  },
}));
