import Olm from '@matrix-org/olm';
import type {
  Failure,
  GroupDecrypted,
  GroupKey,
  InboundGroupSession,
  OutboundGroupSession,
  Pickle,
} from '@/platform/cryptoEngine/types';
import { attempt, bounded, withObject, withUnpickled } from './objects';

function describe(session: Olm.OutboundGroupSession, pickleKey: string): OutboundGroupSession {
  return {
    sessionId: session.session_id(),
    pickle: session.pickle(pickleKey),
    sessionKey: session.session_key(),
    messageIndex: session.message_index(),
  };
}

export function createGroupSession(pickleKey: string): OutboundGroupSession {
  return withObject(new Olm.OutboundGroupSession(), (session) => {
    session.create();
    return describe(session, pickleKey);
  });
}

export function describeGroupSession(pickleKey: string, pickle: Pickle): OutboundGroupSession {
  return withUnpickled(new Olm.OutboundGroupSession(), pickleKey, pickle, (session) =>
    describe(session, pickleKey),
  );
}

export function encryptGroup(
  pickleKey: string,
  pickle: Pickle,
  plaintext: string,
): { session: Pickle; ciphertext: string } {
  return withUnpickled(new Olm.OutboundGroupSession(), pickleKey, pickle, (session) => {
    const ciphertext = session.encrypt(plaintext);
    return { session: session.pickle(pickleKey), ciphertext };
  });
}

export function importGroupSessions(
  pickleKey: string,
  keys: GroupKey[],
): (InboundGroupSession | Failure)[] {
  return keys.map(({ key, format }) =>
    attempt(() =>
      withObject(new Olm.InboundGroupSession(), (session) => {
        if (format === 'shared') session.create(bounded(key));
        else session.import_session(bounded(key));
        return {
          sessionId: session.session_id(),
          pickle: session.pickle(pickleKey),
          firstKnownIndex: session.first_known_index(),
        };
      }),
    ),
  );
}

export function exportGroupSessions(
  pickleKey: string,
  requests: { session: Pickle; index?: number }[],
): string[] {
  return requests.map(({ session: pickle, index }) =>
    withUnpickled(new Olm.InboundGroupSession(), pickleKey, pickle, (session) =>
      session.export_session(index ?? session.first_known_index()),
    ),
  );
}

export function decryptGroup(
  pickleKey: string,
  batches: { session: Pickle; ciphertexts: string[] }[],
): (GroupDecrypted | Failure)[][] {
  return batches.map(({ session: pickle, ciphertexts }) =>
    withUnpickled(new Olm.InboundGroupSession(), pickleKey, pickle, (session) =>
      ciphertexts.map((ciphertext) =>
        attempt(() => {
          const { plaintext, message_index } = session.decrypt(ciphertext);
          return { plaintext, messageIndex: message_index };
        }),
      ),
    ),
  );
}
