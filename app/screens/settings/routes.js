import DeletedAccountScreen from "../auth/DeletedAccountScreen";
import InboxScreen from "../inbox/InboxScreen";
import ReportProblemScreen from "../problems/ReportProblemScreen";
import DeleteAccountScreen from "./DeleteAccountScreen";
import PasswordScreen from "./PasswordScreen";
import SettingsScreen from "./SettingsScreen";

export default [
  { name: "Settings", component: SettingsScreen },
  { name: "Inbox", component: InboxScreen },
  { name: "Password", component: PasswordScreen, isRestorable: false },
  { name: "DeleteAccount", component: DeleteAccountScreen, isRestorable: false },
  {
    name: "DeletedAccount",
    component: DeletedAccountScreen,
    options: { headerShown: false, title: "Account deleted" },
    isRestorable: false,
  },
  { name: "ReportProblem", component: ReportProblemScreen, isRestorable: false },
];
