import { renderHook, waitFor } from "@testing-library/react-native";

import AppProviders from "../../context/AppProviders";
import { useSession } from "../../hooks/useSession";

function SessionGate({ children }) {
  return useSession() ? children : null;
}

/** Render a hook for the user who is signed in on services, and wait for its first result. */
export async function renderSessionHook(useHook, services) {
  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        <SessionGate>{children}</SessionGate>
      </AppProviders>
    );
  }
  const rendered = renderHook(useHook, { wrapper: Wrapper });
  await waitFor(() => expect(rendered.result.current).not.toBeNull());
  return rendered;
}
