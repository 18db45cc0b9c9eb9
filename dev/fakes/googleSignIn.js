/** Issues the ID token that the dev server's Google verifier accepts. */
export function createFakeGoogleSignIn(getEmail) {
  return { requestIdentity: async () => ({ idToken: `dev:${getEmail()}`, email: getEmail() }) };
}
