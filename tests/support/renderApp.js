import { render, screen } from "@testing-library/react-native";
import App from "../../app/App";
import { createFakeServices } from "./createFakeServices";

/** Starts the app on the phone that `services` simulates, and returns `{services}`. */
export function renderApp({ services = createFakeServices(), initialUrl = null } = {}) {
  services.links.setInitialUrl(initialUrl);
  render(<App services={services} />);
  return { services };
}

/** Kills the app and starts it again. Committed rows, files and stored values remain. */
export function restartApp({ services, initialUrl }) {
  services.database.terminateConnections();
  screen.unmount();
  // A new process has a new services object, and so none of the old one's open sessions.
  return renderApp({ services: { ...services }, initialUrl });
}
