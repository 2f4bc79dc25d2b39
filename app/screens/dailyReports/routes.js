import DailyReportEditorScreen from "./DailyReportEditorScreen";
import DailyReportReviewScreen from "./DailyReportReviewScreen";

export default [
  { name: "DailyReportEditor", component: DailyReportEditorScreen },
  { name: "DailyReportReview", component: DailyReportReviewScreen },
];
