import { buildErrorReply } from "./replies";

export const SIGN_IN_CODE = "123456";
export const PASSWORD = "correct-password";
const TOKEN_TTL_MS = 30 * 24 * 60 * 60 * 1000;

export function buildSession(user) {
  const expiresAt = new Date(Date.now() + TOKEN_TTL_MS).toISOString();
  return { token: `token-of-${user.id}`, expiresAt, user };
}

export function createSignInRoutes({ state }) {
  function findEmailError(email) {
    const isKnown = email === state.user.email && state.user.status === "active";
    return isKnown ? null : buildErrorReply(404, "unknown_email");
  }

  function findCredentialsError({ code, password }) {
    if (password === undefined) {
      return code === SIGN_IN_CODE ? null : buildErrorReply(400, "invalid_code");
    }
    if (password !== PASSWORD) return buildErrorReply(400, "invalid_password");
    return state.user.emailVerified ? null : buildErrorReply(403, "email_unverified");
  }

  function handleSignIn({ body }) {
    const errorReply = findEmailError(body.email) ?? findCredentialsError(body);
    if (errorReply) return errorReply;
    Object.assign(state, { user: { ...state.user, emailVerified: true }, unauthorizedCode: null });
    return { body: buildSession(state.user) };
  }

  return {
    "POST /auth/code": ({ body }) => findEmailError(body.email) ?? { status: 204 },
    "POST /auth/verify": handleSignIn,
    "POST /auth/email-verify": handleSignIn,
    "POST /auth/deleted-users": ({ body }) => ({
      body: { userIds: body.userIds.filter((userId) => state.deletedUserIds.includes(userId)) },
    }),
  };
}
