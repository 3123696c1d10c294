import { SSO_REDIRECT_URL } from '@inkhall/core/protocol/accounts';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import { generateToken, hashToken } from '../auth/tokens';
import { HttpError } from '../http/HttpError';
import type { UserRecord, UserStore } from '../store/types';
import { resolveSsoUser } from './resolveSsoUser';
import type { AuthorizationRequest, SingleSignOnSettings } from './types';

const FLOW_LIFETIME_MS = 10 * 60_000;
export const SSO_CODE_LIFETIME_MS = 60_000;
const MAX_PENDING_FLOWS = 50_000;

/** The parameters with which the app starts a flow. */
interface AppRequest {
  state: string;
  codeChallenge: string;
}

interface PendingFlow {
  appRequest: AppRequest;
  providerRequest: AuthorizationRequest;
}

interface Grant {
  userId: string;
  codeChallenge: string;
  expiresAtMs: number;
}

type FlowResult =
  { code: string } | { error: 'access_denied' | 'account_unavailable' | 'sso_failed' };

function buildAppRedirectUrl({ state }: AppRequest, result: FlowResult): string {
  return `${SSO_REDIRECT_URL}?${new URLSearchParams({ ...result, state }).toString()}`;
}

/** Joins two PKCE flows: the app's with this server, and this server's with the identity provider. */
export class SsoFlows {
  private readonly flowsByState = new LRUCache<string, PendingFlow>({
    max: MAX_PENDING_FLOWS,
    ttl: FLOW_LIFETIME_MS,
  });
  private readonly grantsByCode = new LRUCache<string, Grant>({ max: MAX_PENDING_FLOWS });

  constructor(
    private readonly settings: SingleSignOnSettings,
    private readonly users: UserStore,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Returns the URL of the provider's sign-in page, or the app's with an error. */
  async startFlow(appRequest: AppRequest, redirectUrl: string): Promise<string> {
    const providerRequest = {
      redirectUrl,
      state: generateToken(),
      nonce: generateToken(),
      codeVerifier: generateToken(),
    };
    this.flowsByState.set(providerRequest.state, { appRequest, providerRequest });
    try {
      return await this.settings.provider.buildAuthorizationUrl(providerRequest);
    } catch (error) {
      return this.reportFailure(appRequest, error);
    }
  }

  /** Handles the provider's redirect, and returns the app's URL with a code or an error. */
  async completeFlow(response: URLSearchParams): Promise<string> {
    const providerState = response.get('state') ?? '';
    const flow = this.flowsByState.get(providerState);
    if (!flow) {
      // The app's state is unknown, and the app reports a redirect without one as a failure.
      return `${SSO_REDIRECT_URL}?error=sso_failed`;
    }
    this.flowsByState.delete(providerState);
    if (response.get('error') === 'access_denied') {
      return buildAppRedirectUrl(flow.appRequest, { error: 'access_denied' });
    }
    try {
      return buildAppRedirectUrl(flow.appRequest, await this.issueCode(flow, response));
    } catch (error) {
      return this.reportFailure(flow.appRequest, error);
    }
  }

  /** Returns the user of `code`. The first attempt consumes the code, whether or not it succeeds. */
  async redeemCode(code: string, codeVerifier: string): Promise<UserRecord> {
    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    const isGrantValid =
      grant?.codeChallenge === hashToken(codeVerifier) && Date.now() < grant.expiresAtMs;
    const user = isGrantValid ? await this.users.findById(grant.userId) : undefined;
    if (!user || user.isDisabled) {
      throw new HttpError('invalid_credentials', 'code or codeVerifier is invalid or expired');
    }
    return user;
  }

  private async issueCode(flow: PendingFlow, response: URLSearchParams): Promise<FlowResult> {
    const { provider, canCreateAccounts } = this.settings;
    const identity = await provider.fetchIdentity(flow.providerRequest, response.toString());
    const user = await resolveSsoUser(this.users, identity, canCreateAccounts);
    if (!user || user.isDisabled) {
      const hasVerifiedEmail = identity.verifiedEmail !== undefined;
      this.logger.warn(
        { issuer: identity.issuer, subject: identity.subject, hasVerifiedEmail },
        'Identity has no active account',
      );
      return { error: 'account_unavailable' };
    }
    const code = generateToken();
    this.grantsByCode.set(code, {
      userId: user.id,
      codeChallenge: flow.appRequest.codeChallenge,
      expiresAtMs: Date.now() + SSO_CODE_LIFETIME_MS,
    });
    return { code };
  }

  private reportFailure(appRequest: AppRequest, error: unknown): string {
    this.logger.error({ err: error }, 'Single sign-on failed');
    return buildAppRedirectUrl(appRequest, { error: 'sso_failed' });
  }
}
