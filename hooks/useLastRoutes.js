import { useEffect, useState } from "react";

import { hasRouteRecords } from "../database/queries/routeRecords";
import { getLastRoutesKey } from "../sync/session/storedAccount";
import { logError } from "../utils/errorLog";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

const DEFAULT_ROUTES = [{ name: "Projects" }];

function serializeRoute({ name, params, state }) {
  const tabName = state?.routes[state.index ?? 0].name;
  return { name, params: tabName ? { ...params, screen: tabName } : params };
}

/** The report view only scrolls to its finding, so it opens without it. */
function getRequiredParams({ name, params }) {
  return name === "Report" ? { reportId: params.reportId } : params;
}

/**
 * Stores the user's navigation stack. `lastRoutes` is the stack to reopen, less the screens whose
 * records are gone, or null while it loads.
 */
export function useLastRoutes(restorableRouteNames) {
  const { keyValueStore } = useServices();
  const { database, user } = useSession();
  const [lastRoutes, setLastRoutes] = useState(null);
  const storageKey = getLastRoutesKey(user.id);

  useEffect(() => {
    async function loadRoutes() {
      const storedRoutes = JSON.parse(await keyValueStore.getItem(storageKey)) ?? DEFAULT_ROUTES;
      const routes = storedRoutes.filter((route) => restorableRouteNames.includes(route.name));
      const checks = await Promise.all(
        routes.map((route) => hasRouteRecords(database, getRequiredParams(route))),
      );
      const keptRoutes = routes.filter((_, index) => checks[index]);
      return keptRoutes.length > 0 ? keptRoutes : DEFAULT_ROUTES;
    }
    // An unreadable stack must not keep the app from opening.
    loadRoutes().then(setLastRoutes, (error) => {
      logError("load last routes", error);
      setLastRoutes(DEFAULT_ROUTES);
    });
  }, [database, keyValueStore, restorableRouteNames, storageKey]);

  function saveNavigationState(state) {
    keyValueStore.setItem(storageKey, JSON.stringify(state.routes.map(serializeRoute)));
  }

  return { lastRoutes, saveNavigationState };
}
