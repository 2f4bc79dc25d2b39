import { EDGE_SWIPE_ONLY } from "../../navigation/screenOptions";
import ComparePhotosScreen from "./ComparePhotosScreen";
import CoverPhotoScreen from "./CoverPhotoScreen";
import DeletedPhotosScreen from "./DeletedPhotosScreen";
import EarlierPhotosScreen from "./EarlierPhotosScreen";
import FindSpotScreen from "./FindSpotScreen";
import PhotoMarkupScreen from "./PhotoMarkupScreen";
import PhotoPickerScreen from "./PhotoPickerScreen";
import PhotoViewerScreen from "./PhotoViewerScreen";
import SortPhotosScreen from "./SortPhotosScreen";

export default [
  {
    name: "PhotoViewer",
    component: PhotoViewerScreen,
    options: { title: "Photo", ...EDGE_SWIPE_ONLY },
    isDark: true,
  },
  {
    name: "PhotoMarkup",
    component: PhotoMarkupScreen,
    options: { title: "Mark up", gestureEnabled: false },
    isDark: true,
  },
  { name: "ComparePhotos", component: ComparePhotosScreen, options: EDGE_SWIPE_ONLY, isDark: true },
  { name: "EarlierPhotos", component: EarlierPhotosScreen, isDark: true },
  { name: "PhotoPicker", component: PhotoPickerScreen, isRestorable: false },
  { name: "CoverPhoto", component: CoverPhotoScreen },
  { name: "DeletedPhotos", component: DeletedPhotosScreen },
  { name: "SortPhotos", component: SortPhotosScreen },
  { name: "FindSpot", component: FindSpotScreen },
];
