import TakeoffEditorScreen from "./TakeoffEditorScreen";
import TakeoffReviewScreen from "./TakeoffReviewScreen";

export default [
  { name: "TakeoffEditor", component: TakeoffEditorScreen },
  { name: "TakeoffReview", component: TakeoffReviewScreen },
];
