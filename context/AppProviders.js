import { useEffect, useMemo, useState } from "react";
import { Provider, useSelector } from "react-redux";

import { AccountActionsContext, ServicesContext, SessionContext } from "./contexts";
import { createAccountActions } from "./createAccountActions";
import { createSessionLifecycle } from "./createSessionLifecycle";
import { createStore } from "./createStore";

function createAppState(services) {
  const store = createStore(services);
  const lifecycle = createSessionLifecycle(services, store);
  return { store, lifecycle, accountActions: createAccountActions(services, store, lifecycle) };
}

function SessionProvider({ lifecycle, children }) {
  const { status, user, org } = useSelector((state) => state.auth);
  const session = useMemo(
    () => (status === "signed_in" ? { ...lifecycle.getSession(), user, org } : null),
    [lifecycle, status, user, org],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export default function AppProviders({ services, children }) {
  const [{ store, lifecycle, accountActions }] = useState(() => createAppState(services));
  useEffect(() => lifecycle.start(), [lifecycle]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AccountActionsContext value={accountActions}>
          <SessionProvider lifecycle={lifecycle}>{children}</SessionProvider>
        </AccountActionsContext>
      </Provider>
    </ServicesContext>
  );
}
