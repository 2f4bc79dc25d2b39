import DefectScreen from "./DefectScreen";
import RepairEditorScreen from "./RepairEditorScreen";
import RepairItemScreen from "./RepairItemScreen";
import RepairReviewScreen from "./RepairReviewScreen";
import RepairsScreen from "./RepairsScreen";

export default [
  { name: "Repairs", component: RepairsScreen },
  { name: "Defect", component: DefectScreen },
  { name: "RepairEditor", component: RepairEditorScreen },
  { name: "RepairItem", component: RepairItemScreen },
  { name: "RepairReview", component: RepairReviewScreen },
];
