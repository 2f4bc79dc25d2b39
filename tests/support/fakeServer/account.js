export function createAccountRoutes({ state }) {
  return {
    "POST /auth/signout": () => ({ status: 204 }),
    "GET /me": () => ({ body: { user: state.user, org: state.org } }),
    "PUT /me/password": () => {
      state.user = { ...state.user, hasPassword: true };
      return { status: 204 };
    },
    "DELETE /me": () => {
      state.user = { ...state.user, status: "deleted" };
      state.unauthorizedCode = "token_invalid";
      return { status: 204 };
    },
  };
}
