import Olm from '@matrix-org/olm';
import {
  isFailure,
  type Failure,
  type OlmDecrypted,
  type OlmDecryptRequest,
  type OlmEncrypted,
  type OlmEncryptRequest,
  type OlmSession,
  type Pickle,
} from '@/platform/cryptoEngine/types';
import { attempt, bounded, withObject, withUnpickled } from './objects';

const PRE_KEY_MESSAGE = 0;

function stored(session: Olm.Session, pickleKey: string): OlmSession {
  return { sessionId: session.session_id(), pickle: session.pickle(pickleKey) };
}

export function encryptOlm(
  pickleKey: string,
  accountPickle: Pickle,
  requests: OlmEncryptRequest[],
): (OlmEncrypted | Failure)[] {
  return withUnpickled(new Olm.Account(), pickleKey, accountPickle, (account) =>
    requests.map(({ session: from, plaintext }) =>
      attempt(() =>
        withObject(new Olm.Session(), (session) => {
          if (typeof from === 'string') session.unpickle(pickleKey, from);
          else
            session.create_outbound(account, bounded(from.identityKey), bounded(from.oneTimeKey));
          const message = session.encrypt(plaintext);
          return { session: stored(session, pickleKey), message };
        }),
      ),
    ),
  );
}

function decryptOne(
  pickleKey: string,
  account: Olm.Account,
  known: OlmSession[],
  { senderKey, message }: OlmDecryptRequest,
): OlmDecrypted | Failure {
  const isPreKey = message.type === PRE_KEY_MESSAGE;
  const open = (session: Olm.Session): OlmDecrypted => {
    const plaintext = session.decrypt(message.type, message.body);
    return { plaintext, session: stored(session, pickleKey) };
  };

  for (const { pickle } of known) {
    let matched = false;
    const result = attempt(() =>
      withUnpickled(new Olm.Session(), pickleKey, pickle, (session) => {
        matched = isPreKey && session.matches_inbound(bounded(message.body));
        return isPreKey && !matched ? { error: 'OTHER_SESSION' } : open(session);
      }),
    );
    // Starting a matched session afresh would let a fallback key's first message be replayed.
    if (matched || !isFailure(result)) return result;
  }
  if (!isPreKey) return { error: 'NO_SESSION' };

  return attempt(() =>
    withObject(new Olm.Session(), (session) => {
      session.create_inbound_from(account, bounded(senderKey), bounded(message.body));
      const result = open(session);
      account.remove_one_time_keys(session);
      return result;
    }),
  );
}

export function decryptOlm(
  pickleKey: string,
  accountPickle: Pickle,
  sessions: Record<string, OlmSession[]>,
  requests: OlmDecryptRequest[],
): { account: Pickle; results: (OlmDecrypted | Failure)[] } {
  const bySender = new Map(Object.entries(sessions));
  return withUnpickled(new Olm.Account(), pickleKey, accountPickle, (account) => {
    const results = requests.map((request) => {
      const known = bySender.get(request.senderKey) ?? [];
      const result = decryptOne(pickleKey, account, known, request);
      if (!isFailure(result)) {
        const others = known.filter(({ sessionId }) => sessionId !== result.session.sessionId);
        bySender.set(request.senderKey, [result.session, ...others]);
      }
      return result;
    });
    return { account: account.pickle(pickleKey), results };
  });
}
