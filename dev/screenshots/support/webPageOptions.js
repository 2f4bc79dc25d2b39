/** The captureState options of a page that the server renders. */
export const WEB_PAGE = { variants: ["light-1280", "light-390", "dark-320"], fullPage: true };
