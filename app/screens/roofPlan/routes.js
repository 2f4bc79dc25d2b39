import { EDGE_SWIPE_ONLY } from "../../navigation/screenOptions";
import RoofPlanScreen from "./RoofPlanScreen";

export default [{ name: "RoofPlan", component: RoofPlanScreen, options: EDGE_SWIPE_ONLY }];
