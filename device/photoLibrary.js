import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

// From this API level, Android removes GPS from a file unless ACCESS_MEDIA_LOCATION is granted.
const LOCATION_REDACTION_API_LEVEL = 29;
// iOS returns the selection while the picker is still closing, and refuses to present a sheet until
// it has closed. The library has no event for that.
const PICKER_DISMISSAL_MS = 600;

export const photoLibrary = {
  async pickPhotos() {
    if (Platform.OS === "android" && Platform.Version >= LOCATION_REDACTION_API_LEVEL) {
      // With writeOnly and no storage permission in the manifest, this asks for that one alone.
      await requestPermissionsAsync(true);
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // These two make both platforms copy the file's bytes, EXIF included.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      // Android's photo picker removes GPS whatever is granted.
      legacy: true,
    });
    if (Platform.OS === "ios") {
      await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    }
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName }));
  },
};
