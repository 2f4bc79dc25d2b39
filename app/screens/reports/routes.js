import CommentsScreen from "./CommentsScreen";
import ReportLinkScreen from "./ReportLinkScreen";
import ReportScreen from "./ReportScreen";

export default [
  { name: "Report", component: ReportScreen },
  { name: "Comments", component: CommentsScreen },
  {
    name: "ReportLink",
    component: ReportLinkScreen,
    options: { animation: "none" },
    isRestorable: false,
  },
];
