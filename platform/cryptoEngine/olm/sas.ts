import Olm from '@matrix-org/olm';
import { bounded } from './objects';

/** Olm cannot pickle these, so they stay here until released. */
const exchanges = new Map<string, Olm.SAS>();

function agreed(ourKey: string, theirKey: string): Olm.SAS {
  const sas = exchanges.get(ourKey);
  if (!sas) throw new Error('This verification is no longer in progress');
  sas.set_their_key(bounded(theirKey));
  return sas;
}

export function createSas(): string {
  const sas = new Olm.SAS();
  const key = sas.get_pubkey();
  exchanges.set(key, sas);
  return key;
}

export function sasBytes(ourKey: string, theirKey: string, info: string, length: number): number[] {
  return [...agreed(ourKey, theirKey).generate_bytes(bounded(info), length)];
}

export function sasMacs(
  ourKey: string,
  theirKey: string,
  inputs: { input: string; info: string }[],
): string[] {
  const sas = agreed(ourKey, theirKey);
  return inputs.map(({ input, info }) =>
    sas.calculate_mac_fixed_base64(bounded(input), bounded(info)),
  );
}

export function releaseSas(ourKey: string): void {
  exchanges.get(ourKey)?.free();
  exchanges.delete(ourKey);
}
