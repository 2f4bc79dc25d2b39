import AnalysisReviewScreen from "./AnalysisReviewScreen";
import AnalysisScreen from "./AnalysisScreen";

export default [
  { name: "Analysis", component: AnalysisScreen, options: { title: "AI analysis" } },
  { name: "AnalysisReview", component: AnalysisReviewScreen, options: { title: "AI analysis" } },
];
