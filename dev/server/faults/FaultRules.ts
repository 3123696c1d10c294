import { z } from 'zod';

/** The routes that control the faults, which no rule affects. */
export const FAULTS_PATH = '/dev/faults';

const selectorSchema = z.object({
  method: z.string().toUpperCase().optional(),
  /** A substring of the request's path. */
  path: z.string().optional(),
  /** How many requests the rule affects. The default is all of them. */
  count: z.int().positive().optional(),
});

export const faultRuleSchema = z.discriminatedUnion('kind', [
  /** Handles the request after `delayMs`, or without one, when the rule is removed. */
  selectorSchema.extend({ kind: z.literal('delay'), delayMs: z.int().nonnegative().optional() }),
  /** Answers with `status` instead of handling the request. */
  selectorSchema.extend({
    kind: z.literal('fail'),
    status: z.int().min(400).max(599),
    retryAfterSeconds: z.int().nonnegative().optional(),
  }),
  /** Answers an op, or the first op of a batch, with 409 and the stored item. */
  selectorSchema.extend({ kind: z.literal('conflict') }),
  /** Resets the connection before handling the request. */
  selectorSchema.extend({ kind: z.literal('dropRequest') }),
  /** Handles the request, then resets the connection. */
  selectorSchema.extend({ kind: z.literal('dropResponse') }),
  /** Refuses WebSocket upgrades, as some proxies do. */
  selectorSchema.extend({ kind: z.literal('rejectUpgrade') }),
  /** Removes `features` from the capability record, and answers their routes with 404. */
  selectorSchema.extend({ kind: z.literal('noFeatures') }),
  /** Replaces keys of the capability record. */
  selectorSchema.extend({
    kind: z.literal('overrideCapabilities'),
    overrides: z.record(z.string(), z.unknown()),
  }),
]);

export type FaultRule = z.infer<typeof faultRuleSchema>;

type RuleOfKind<Kind> = Extract<FaultRule, { kind: Kind }>;

export interface RequestSummary {
  method: string;
  /** Relative to the base URL, without the query string. */
  path: string;
}

interface ActiveRule<Rule = FaultRule> {
  rule: Rule;
  remainingCount: number;
  onRemoval: (() => void)[];
}

function isRequestSelected({ method, path = '' }: FaultRule, request: RequestSummary): boolean {
  return (
    (method === undefined || method === request.method) &&
    request.path.includes(path) &&
    !request.path.startsWith(FAULTS_PATH)
  );
}

export class FaultRules {
  private readonly activeRules = new Set<ActiveRule>();

  /** Returns a function that removes the rule. */
  addRule(rule: FaultRule): () => void {
    const activeRule = { rule, remainingCount: rule.count ?? Infinity, onRemoval: [] };
    this.activeRules.add(activeRule);
    return () => this.removeRule(activeRule);
  }

  clearRules(): void {
    this.activeRules.forEach(activeRule => this.removeRule(activeRule));
  }

  /** Returns the oldest rule of `kind` that selects `request`, and counts the request against it. */
  consumeRule<Kind extends FaultRule['kind']>(
    kind: Kind,
    request: RequestSummary,
  ): ActiveRule<RuleOfKind<Kind>> | undefined {
    const activeRule = [...this.activeRules]
      .filter(
        (candidate): candidate is ActiveRule<RuleOfKind<Kind>> => candidate.rule.kind === kind,
      )
      .find(({ rule, remainingCount }) => remainingCount > 0 && isRequestSelected(rule, request));
    if (activeRule) {
      activeRule.remainingCount -= 1;
    }
    return activeRule;
  }

  private removeRule(activeRule: ActiveRule): void {
    this.activeRules.delete(activeRule);
    activeRule.onRemoval.forEach(listener => listener());
  }
}
