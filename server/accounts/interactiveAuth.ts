import { randomUUID } from 'node:crypto';
import { asObject, asString, type JsonObject } from '@/protocol/json';
import { forbidden, MatrixError } from '@/protocol/MatrixError';
import type { Homeserver } from '@/server/Homeserver';
import { validate } from '@/server/http/validate';
import { claimedUserId, isCorrectPassword, PasswordClaim } from './passwords';
import type { Session } from './sessions';

export interface Stage {
  type: string;
  /** Resolves to the reason for refusing `auth`, or to nothing if it is right. */
  objection(auth: JsonObject): Promise<string | undefined>;
}

/** The 401 that asks for a stage. It carries an `errcode` only after a failed attempt. */
class Challenge extends MatrixError {
  constructor(
    stage: Stage,
    auth: JsonObject,
    private readonly objection?: string,
  ) {
    super(401, 'M_FORBIDDEN', objection ?? 'More authentication is needed.', {
      flows: [{ stages: [stage.type] }],
      params: {},
      session: asString(auth.session) ?? randomUUID(),
    });
  }

  override toJSON(): JsonObject {
    return this.objection ? super.toJSON() : this.extra;
  }
}

/**
 * User-interactive auth with flows of one stage. The proof travels in the request that it allows,
 * so no state is kept and it cannot be spent on another request.
 */
export async function requireStage(stage: Stage, offered: unknown): Promise<void> {
  const auth = asObject(offered);
  if (auth.type !== stage.type) throw new Challenge(stage, auth);
  const objection = await stage.objection(auth);
  if (objection) throw new Challenge(stage, auth, objection);
}

/** Asks a signed-in user for their password before something that cannot be undone. */
export function confirmIdentity(
  server: Homeserver,
  session: Session,
  auth: unknown,
): Promise<void> {
  async function objection(offered: JsonObject): Promise<string | undefined> {
    const claim = validate(PasswordClaim, offered);
    if (claimedUserId(server, claim) !== session.userId) {
      throw forbidden('Confirm with the password of the account that is signed in.');
    }
    const isCorrect = await isCorrectPassword(server, session.userId, claim.password);
    return isCorrect ? undefined : 'Incorrect password.';
  }
  return requireStage({ type: 'm.login.password', objection }, auth);
}
