import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./app/App";
import { registerBackgroundTask } from "./device/backgroundTask";
import { createDeviceServices } from "./device/createDeviceServices";
import { addNetworkMonitor } from "./sync/networkMonitor";
import { runBackgroundTask } from "./sync/runBackgroundTask";
import { openErrorLog } from "./utils/errorLog";

const services = addNetworkMonitor(createDeviceServices());

openErrorLog(services.keyValueStore, console.warn);
preventAutoHideAsync();
registerBackgroundTask("upload-media", () => runBackgroundTask(services));
registerRootComponent(() => <App services={services} />);
