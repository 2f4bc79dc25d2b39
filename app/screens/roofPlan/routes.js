import { EDGE_SWIPE_ONLY } from "../../navigation/screenOptions";
import BackgroundScreen from "./editor/BackgroundScreen";
import LandmarksScreen from "./editor/LandmarksScreen";
import OutlineScreen from "./editor/OutlineScreen";
import PlacePhotoScreen from "./editor/PlacePhotoScreen";
import SectionScreen from "./editor/SectionScreen";
import RoofPlanScreen from "./RoofPlanScreen";
import RoofScreen from "./RoofScreen";

export default [
  { name: "Roof", component: RoofScreen },
  { name: "RoofPlan", component: RoofPlanScreen, options: EDGE_SWIPE_ONLY },
  { name: "RoofSection", component: SectionScreen },
  { name: "RoofOutline", component: OutlineScreen, options: EDGE_SWIPE_ONLY },
  { name: "RoofLandmarks", component: LandmarksScreen, options: EDGE_SWIPE_ONLY },
  { name: "RoofBackground", component: BackgroundScreen, options: EDGE_SWIPE_ONLY },
  { name: "PlacePhoto", component: PlacePhotoScreen, options: EDGE_SWIPE_ONLY },
];
