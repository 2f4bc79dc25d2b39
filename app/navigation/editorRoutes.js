/** Replaces every open screen of the report `reportId` with its report view. */
export function replaceEditorRoutes(navigation, reportId) {
  const otherRoutes = navigation
    .getState()
    .routes.filter((route) => route.params?.reportId !== reportId);
  navigation.reset({ routes: [...otherRoutes, { name: "Report", params: { reportId } }] });
}
