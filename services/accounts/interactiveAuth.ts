import type { JsonObject } from '@/protocol/json';
import { forbidden } from '@/protocol/MatrixError';
import { AuthChallenge } from '@/services/http/errors';
import type { SessionCore } from '@/services/session/types';

export type AuthRequest<Reply> = (auth?: JsonObject) => Promise<Reply>;

/**
 * Repeats a request with the answers given for each stage type. Throws the `AuthChallenge` when no
 * flow can be met with them, or when an answer is refused, in which case it has an `errcode`.
 */
export async function answerChallenges<Reply>(
  request: AuthRequest<Reply>,
  answers: Record<string, JsonObject>,
): Promise<Reply> {
  const tried = new Set<string>();
  for (let auth: JsonObject | undefined; ;) {
    try {
      return await request(auth);
    } catch (error) {
      if (!(error instanceof AuthChallenge)) throw error;
      const { flows, completed = [], session } = error.body;
      const flow = flows.find(({ stages }) => stages.every((stage) => stage in answers));
      const type = flow?.stages.find((stage) => !completed.includes(stage));
      if (!type || tried.has(type)) throw error;
      tried.add(type);
      auth = { ...answers[type], type, session };
    }
  }
}

/** Confirms a sensitive request with the account's password. A wrong one is `M_FORBIDDEN`. */
export async function withPassword<Reply>(
  { account }: SessionCore,
  password: string,
  request: AuthRequest<Reply>,
): Promise<Reply> {
  const identifier = { type: 'm.id.user', user: account.userId };
  try {
    return await answerChallenges(request, { 'm.login.password': { identifier, password } });
  } catch (error) {
    throw error instanceof AuthChallenge && error.body.errcode ? forbidden(error.message) : error;
  }
}
