/** A person as the identity provider asserts them. */
export interface SsoIdentity {
  issuer: string;
  subject: string;
  /** Present only when the provider has verified the address. */
  verifiedEmail?: string;
  displayName?: string;
}

/** The values that tie the provider's response to one authorisation request. */
export interface AuthorizationRequest {
  redirectUrl: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityProvider {
  buildAuthorizationUrl(request: AuthorizationRequest): Promise<string>;
  /** `responseQuery` is the query string with which the provider redirected to `redirectUrl`. */
  fetchIdentity(request: AuthorizationRequest, responseQuery: string): Promise<SsoIdentity>;
}

export interface SingleSignOnSettings {
  provider: IdentityProvider;
  /** Whether a verified email that matches no account gets a new one. */
  canCreateAccounts: boolean;
}
