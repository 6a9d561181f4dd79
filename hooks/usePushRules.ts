import { PUSH_RULES, rulesetIn } from '@/services/push/judge';
import type { Rules } from '@/services/push/ruleSettings';
import { useObservable } from './useObservable';
import { useSession } from './useSession';

export function usePushRules(): Rules {
  return rulesetIn(useObservable(useSession().accountData.watch(PUSH_RULES)));
}
