import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";

/** Returns a function that opens the server's privacy policy in the browser. */
export function useOpenPrivacyPolicy() {
  const { links, serverUrl } = useServices();
  return useAsyncAction(() => links.openUrl(`${serverUrl}/privacy`)).run;
}
