import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import App from "../app/App";
import { addNetworkMonitor } from "../sync/networkMonitor";
import { openErrorLog } from "../utils/errorLog";
import { consumeLaunchOptions, storeLinkFromAddress } from "./launch";
import PreviewPage from "./panel/PreviewPage";
import { createPreviewServices } from "./standIns/createPreviewServices";
import { installFontScale } from "./standIns/fontScale";
import { signInWithTestLogin } from "./signInWithTestLogin";

const MIN_DESKTOP_WIDTH = 900;

async function startApp() {
  installFontScale();
  const launchOptions = consumeLaunchOptions();
  const services = addNetworkMonitor(await createPreviewServices(launchOptions));
  openErrorLog(services.keyValueStore, console.warn);
  if (launchOptions.login) await signInWithTestLogin(services, launchOptions.login);
  registerRootComponent(() => <App services={services} />);
}

storeLinkFromAddress();

const defaultView = window.innerWidth < MIN_DESKTOP_WIDTH ? "app" : "desktop";
const view = new URLSearchParams(window.location.search).get("view") ?? defaultView;
if (view === "app") {
  startApp();
} else {
  registerRootComponent(() => <PreviewPage hasPhone={view === "desktop"} />);
}
