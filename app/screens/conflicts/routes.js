import ConflictScreen from "./ConflictScreen";

export default [{ name: "Conflict", component: ConflictScreen }];
