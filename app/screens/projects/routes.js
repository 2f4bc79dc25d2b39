import ProjectScreen from "./ProjectScreen";
import ProjectsScreen from "./ProjectsScreen";

export default [
  {
    name: "Projects",
    component: ProjectsScreen,
    options: { headerShown: false, title: "Projects" },
  },
  { name: "Project", component: ProjectScreen },
];
