import FindingScreen from "./FindingScreen";
import InspectionDetailsScreen from "./InspectionDetailsScreen";
import InspectionEditorScreen from "./InspectionEditorScreen";
import InspectionReviewScreen from "./InspectionReviewScreen";
import EarlierDefectsScreen from "./EarlierDefectsScreen";
import SectionRatingsScreen from "./SectionRatingsScreen";

export default [
  { name: "InspectionEditor", component: InspectionEditorScreen },
  { name: "Finding", component: FindingScreen },
  { name: "InspectionDetails", component: InspectionDetailsScreen },
  { name: "SectionRatings", component: SectionRatingsScreen },
  { name: "EarlierDefects", component: EarlierDefectsScreen },
  { name: "InspectionReview", component: InspectionReviewScreen },
];
