import FindingScreen from "./FindingScreen";
import InspectionDetailsScreen from "./InspectionDetailsScreen";
import InspectionEditorScreen from "./InspectionEditorScreen";
import InspectionReviewScreen from "./InspectionReviewScreen";

export default [
  { name: "InspectionEditor", component: InspectionEditorScreen },
  { name: "Finding", component: FindingScreen },
  { name: "InspectionDetails", component: InspectionDetailsScreen },
  { name: "InspectionReview", component: InspectionReviewScreen },
];
