import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

export interface SignInRequest {
  state: string;
  codeVerifier: string;
  redirectUri: string;
  /** Opens the sign-in page. Resolves to the authorization code, or null if it was closed. */
  prompt(): Promise<string | null>;
}

export interface SignInBrowser {
  createRequest(authorizationEndpoint: string, locale: string): Promise<SignInRequest>;
}

export const deviceSignInBrowser: SignInBrowser = {
  async createRequest(authorizationEndpoint, locale) {
    const redirectUri = makeRedirectUri({ scheme: 'pairakeet', path: 'auth/callback' });
    const request = new AuthRequest({
      clientId: 'pairakeet',
      redirectUri,
      extraParams: { ui_locales: locale },
    });
    const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
    if (!request.codeVerifier) {
      throw new Error('AuthRequest has no codeVerifier after makeAuthUrlAsync');
    }
    return {
      state: request.state,
      codeVerifier: request.codeVerifier,
      redirectUri,
      async prompt() {
        const result = await request.promptAsync({ authorizationEndpoint }, { url });
        return result.type === 'success' ? (result.params.code ?? null) : null;
      },
    };
  },
};
