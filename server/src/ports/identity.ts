export interface AuthorisationRequest {
  redirectUri: string;
  state: string;
  codeChallenge: string;
}

export interface CodeExchange {
  redirectUri: string;
  code: string;
  codeVerifier: string;
}

/** Signing in with another provider's account. */
export interface Identity {
  authorisationUrl(request: AuthorisationRequest & { nonce: string }): string;
  identify(
    exchange: CodeExchange & { nonce: string },
  ): Promise<{ sub: string; verifiedEmail: string | null }>;
}
