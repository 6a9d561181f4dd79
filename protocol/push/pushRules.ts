import type { JsonObject } from '@/protocol/json';

/** In the order that they are checked. */
export const RULE_KINDS = ['override', 'content', 'room', 'sender', 'underride'] as const;
export type RuleKind = (typeof RULE_KINDS)[number];

export type PushAction = string | JsonObject;

export interface PushCondition {
  kind: string;
  key?: string;
  pattern?: string;
  value?: unknown;
  is?: string;
}

export interface PushRule {
  rule_id: string;
  default: boolean;
  enabled: boolean;
  actions: PushAction[];
  conditions?: PushCondition[];
  pattern?: string;
}

/** What `m.push_rules` holds under `global`. */
export type Ruleset = Record<RuleKind, PushRule[]>;

export const MASTER_RULE = '.m.rule.master';

/** Stands for the user's ID in a condition, so that one compiled ruleset can serve many users. */
export const OWN_USER_ID = "[the user's Matrix ID]";
