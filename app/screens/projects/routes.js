import NewProjectScreen from "./NewProjectScreen";
import ProjectEditorScreen from "./ProjectEditorScreen";
import ProjectScreen from "./ProjectScreen";
import ProjectsScreen from "./ProjectsScreen";

export default [
  {
    name: "Projects",
    component: ProjectsScreen,
    options: { headerShown: false, title: "Projects" },
  },
  // On iOS 26 a swipe anywhere goes back, which would compete with panning the roof plan.
  { name: "Project", component: ProjectScreen, options: { fullScreenGestureEnabled: false } },
  {
    name: "NewProject",
    component: NewProjectScreen,
    isRestorable: false,
    options: { title: "New project" },
  },
  { name: "ProjectEditor", component: ProjectEditorScreen, options: { title: "Edit details" } },
];
