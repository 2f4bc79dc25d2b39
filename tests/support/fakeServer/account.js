import { PASSWORD, SIGN_IN_CODE } from "./auth";

function findProofError({ hasPassword }, { code, currentPassword }) {
  if (code === SIGN_IN_CODE || currentPassword === PASSWORD) return null;
  const fields = { [code || !hasPassword ? "code" : "currentPassword"]: ["is wrong"] };
  return { status: 422, body: { error: { code: "validation_failed", message: "", fields } } };
}

export function createAccountRoutes({ state }) {
  return {
    "POST /auth/signout": () => ({ status: 204 }),
    "GET /me": () => ({ body: { user: state.user, org: state.org } }),
    "PUT /me/password": ({ body }) => {
      const needsProof = state.user.hasPassword || !state.isSignInFresh;
      const errorReply = needsProof && findProofError(state.user, body);
      if (errorReply) return errorReply;
      state.user = { ...state.user, hasPassword: true };
      return { status: 204 };
    },
    "DELETE /me": () => {
      state.user = { ...state.user, status: "deleted" };
      state.unauthorizedCode = "account_deleted";
      return { status: 204 };
    },
  };
}
