import { enforceApiContract } from "./apiContract";
import { buildOrg, buildProject, buildUser } from "./factories";
import { createAccountRoutes } from "./fakeServer/account";
import { buildSession, createSignInRoutes } from "./fakeServer/auth";
import { createBatchHandler } from "./fakeServer/batch";
import { createStore } from "./fakeServer/createStore";
import { createNotificationRoutes } from "./fakeServer/notifications";
import { createProblemRoutes } from "./fakeServer/problems";
import { createProjectRoutes } from "./fakeServer/projects";
import { createPullRoutes } from "./fakeServer/pull";
import { createPushRoutes } from "./fakeServer/push";
import { buildErrorReply } from "./fakeServer/replies";
import { createReportRoutes } from "./fakeServer/reports";

export { PASSWORD, SIGN_IN_CODE } from "./fakeServer/auth";
export { buildErrorReply };

// Each takes the store and returns handlers by pattern, as services.http.addRoute takes them.
const AUTHENTICATED_ROUTE_FACTORIES = [
  createAccountRoutes,
  createNotificationRoutes,
  createProblemRoutes,
  createProjectRoutes,
  createPullRoutes,
  createPushRoutes,
  createReportRoutes,
];

function createRoutes(store) {
  const { state } = store;
  const routes = createSignInRoutes(store);
  for (const createResourceRoutes of AUTHENTICATED_ROUTE_FACTORIES) {
    for (const [pattern, handleRequest] of Object.entries(createResourceRoutes(store))) {
      routes[pattern] = (request) =>
        state.unauthorizedCode
          ? buildErrorReply(401, state.unauthorizedCode)
          : handleRequest(request);
    }
  }
  return routes;
}

function addEpochHeader({ state }, handleRequest) {
  return async (request) => {
    const reply = await handleRequest(request);
    return { ...reply, headers: { ...reply.headers, "x-epoch": state.epoch } };
  };
}

/**
 * Create an in-memory API for one user, with one module of fakeServer/ per resource. It checks
 * revisions but not permissions. A request or reply that violates server/openapi.json fails the
 * test. Override or add a route with services.http.addRoute.
 */
export function createFakeServer({
  user = buildUser(),
  org = buildOrg(),
  projects = [buildProject()],
  notifications = [],
  pageSize = 500,
  ...initialRecords
} = {}) {
  const store = createStore({ user, org, projects, notifications, pageSize });
  const routes = createRoutes(store);
  store.putRecords(initialRecords);

  return {
    /** Answer the requests of the phone that services simulates. */
    connectPhone({ http }) {
      const phoneRoutes = { ...routes, "POST /sync/batch": createBatchHandler(store, http) };
      for (const [pattern, handleRequest] of Object.entries(phoneRoutes)) {
        http.addRoute(pattern, enforceApiContract(pattern, addEpochHeader(store, handleRequest)));
      }
    },
    /** Get what a sign-in stores, for saveAccount. */
    createAccount: () => ({ ...buildSession(store.state.user), org: store.state.org }),
    getState: () => store.state,
    setState: store.setState,
    putRecords: store.putRecords,
    restoreBackup: store.restoreBackup,
    updateRecord: store.updateRecord,
    getRecord: store.getRecord,
    listRecords: store.listRecords,
    handlePush: enforceApiContract("POST /sync", routes["POST /sync"]),
    /** Apply the next push, but drop the connection before its reply. */
    loseNextPushReply() {
      store.state.lostPushReplyCount += 1;
    },
  };
}
