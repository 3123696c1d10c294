import * as oidc from 'openid-client';
import { displayNameSchema, storableEmailSchema } from '../users/userSchemas';
import type { AuthorizationRequest, IdentityProvider, SsoIdentity } from './types';

const REQUEST_TIMEOUT_SECONDS = 10;

export interface OidcSettings {
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
  /** Replaces the global `fetch`. */
  fetch?: oidc.CustomFetch;
}

/** An OpenID Connect provider, used through the authorisation code flow with PKCE. */
export class OidcProvider implements IdentityProvider {
  private configuration: oidc.Configuration | undefined;

  constructor(private readonly settings: OidcSettings) {}

  async buildAuthorizationUrl(request: AuthorizationRequest): Promise<string> {
    return oidc.buildAuthorizationUrl(await this.getConfiguration(), {
      scope: 'openid email profile',
      redirect_uri: request.redirectUrl,
      state: request.state,
      nonce: request.nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(request.codeVerifier),
      code_challenge_method: 'S256',
    }).href;
  }

  async fetchIdentity(request: AuthorizationRequest, responseQuery: string): Promise<SsoIdentity> {
    const configuration = await this.getConfiguration();
    const responseUrl = new URL(`${request.redirectUrl}?${responseQuery}`);
    const tokens = await oidc.authorizationCodeGrant(configuration, responseUrl, {
      expectedState: request.state,
      expectedNonce: request.nonce,
      pkceCodeVerifier: request.codeVerifier,
    });
    const claims = tokens.claims();
    if (!claims) {
      throw new Error('Token response has no id_token');
    }
    // Some providers release the email, or its verification, only through the UserInfo endpoint.
    const hasEmailClaims = claims.email !== undefined && claims.email_verified !== undefined;
    const requiresUserInfo = !hasEmailClaims && configuration.serverMetadata().userinfo_endpoint;
    const profile = requiresUserInfo
      ? await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub)
      : claims;
    const email = storableEmailSchema.safeParse(profile.email).data;
    // Some providers send the boolean as a string.
    const isEmailVerified = String(profile.email_verified) === 'true';
    return {
      issuer: claims.iss,
      subject: claims.sub,
      verifiedEmail: isEmailVerified ? email : undefined,
      displayName: displayNameSchema.safeParse(profile.name).data,
    };
  }

  /** Discovery runs on first use, so that a provider outage stops neither startup nor password logins. */
  private async getConfiguration(): Promise<oidc.Configuration> {
    const { issuerUrl, clientId, clientSecret, fetch } = this.settings;
    this.configuration ??= await oidc.discovery(
      new URL(issuerUrl),
      clientId,
      undefined,
      oidc.ClientSecretBasic(clientSecret),
      { timeout: REQUEST_TIMEOUT_SECONDS, [oidc.customFetch]: fetch },
    );
    return this.configuration;
  }
}
