import { USER_ID } from "./factories";
import { renderApp } from "./renderApp";

/** Start the app of a signed-in phone on the route `name`, with Projects beneath it. */
export async function renderRoute(services, name, params) {
  const routes = [{ name: "Projects" }, { name, params }];
  await services.keyValueStore.setItem(`lastRoutes:${USER_ID}`, JSON.stringify(routes));
  return renderApp({ services });
}
