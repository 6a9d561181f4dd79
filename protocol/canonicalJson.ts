import { badJson } from './MatrixError';

export const MAX_JSON_DEPTH = 100;
const FEW_KEYS = 16;

/** Surrogates stand for code points above all other UTF-16 units, so they must sort last. */
function codePointRank(unit: number): number {
  return unit >= 0xd800 && unit <= 0xdfff ? unit + 0x10000 : unit;
}

/** Orders strings by Unicode code point, as the standard does. The default sort does not. */
export function compareCodePoints(left: string, right: string): number {
  const shared = Math.min(left.length, right.length);
  for (let index = 0; index < shared; index++) {
    const leftUnit = left.charCodeAt(index);
    const rightUnit = right.charCodeAt(index);
    if (leftUnit !== rightUnit) return codePointRank(leftUnit) - codePointRank(rightUnit);
  }
  return left.length - right.length;
}

/** An insertion sort, which for the few keys of most objects is several times as fast as `sort`. */
function sortedKeys(value: object): string[] {
  const keys = Object.keys(value);
  if (keys.length > FEW_KEYS) return keys.sort(compareCodePoints);
  for (let next = 1; next < keys.length; next++) {
    const key = keys[next] as string;
    let at = next;
    for (; at > 0 && compareCodePoints(keys[at - 1] as string, key) > 0; at--) {
      keys[at] = keys[at - 1] as string;
    }
    keys[at] = key;
  }
  return keys;
}

function encode(value: unknown, depth: number, wholeNumbers: boolean, without?: string[]): string {
  if (
    typeof value === 'number' &&
    !(wholeNumbers ? Number.isSafeInteger : Number.isFinite)(value)
  ) {
    throw badJson('Numbers must be whole, and between -(2^53 - 1) and 2^53 - 1.');
  }
  if (typeof value !== 'object' || value === null) return JSON.stringify(value ?? null);
  if (depth >= MAX_JSON_DEPTH) throw badJson(`JSON may be nested ${MAX_JSON_DEPTH} deep at most.`);
  if (Array.isArray(value))
    return `[${value.map((item) => encode(item, depth + 1, wholeNumbers)).join(',')}]`;

  let members = '';
  for (const key of sortedKeys(value)) {
    const member = (value as Record<string, unknown>)[key];
    if (member === undefined || without?.includes(key)) continue;
    members += `${members && ','}${JSON.stringify(key)}:${encode(member, depth + 1, wholeNumbers)}`;
  }
  return `{${members}}`;
}

/**
 * The one spelling of a value that is hashed and signed. Throws `M_BAD_JSON` if it has none.
 * Old room versions allow fractions, which have no agreed spelling; they get the shortest.
 * `without` names keys of the outermost object to leave out.
 */
export function canonicalJson(value: unknown, wholeNumbers = true, without?: string[]): string {
  return encode(value, 0, wholeNumbers, without);
}
