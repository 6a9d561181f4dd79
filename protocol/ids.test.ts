import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  isRoomAlias,
  isRoomId,
  isServerName,
  isUserId,
  localpartOf,
  parseMxc,
  serverNameOf,
} from './ids';

test.each([
  [
    isServerName,
    ['example.org', 'a:8448', '1.2.3.4', '[::1]:80'],
    ['', 'a b', 'a:', 'a/b', 'a\n', 7],
  ],
  [
    isUserId,
    ['@a:b', '@Old Näme:b:80', '@:b'],
    ['a:b', '@a', '@a:', '@a\0:b', `@${'é'.repeat(127)}:b`],
  ],
  [isRoomId, ['!a:b', '!31hneApxJ_1o-63DmFrpeqnkFfWppnzWso1JvH3ogLM'], ['!', '#a:b', '!a:b c']],
  [isRoomAlias, ['#a:b', '#日本:b'], ['#:b', '#a', '!a:b', null]],
])('%o tells good from bad', (isValid, good, bad) => {
  expect([...good, ...bad].filter(isValid)).toEqual(good);
});

test('an ID splits at its first colon', () => {
  expect([localpartOf('@a:[::1]:80'), serverNameOf('@a:[::1]:80')]).toEqual(['a', '[::1]:80']);
  expect([localpartOf('!hash'), serverNameOf('!hash')]).toEqual(['hash', '']);
});

test('a media address is taken only if it cannot lead elsewhere', () => {
  expect(parseMxc('mxc://a.org:80/Ab-_9')).toEqual({ serverName: 'a.org:80', mediaId: 'Ab-_9' });
  const unsafe = [
    'mxc://../a',
    'mxc://a/../b',
    'mxc://a/b?c',
    'mxc://a#/b',
    'mxc://a/',
    'http://a/b',
  ];
  expect(unsafe.filter(parseMxc)).toEqual([]);
});

test('whatever passes for an ID or an mxc address is safe to split and to put in a URL', () => {
  const piece = fc.constantFrom(...'@!#:./\\?%[] \n\0é😀a1', '..', '::1', 'a'.repeat(130));
  const text = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));
  const staysSafe = fc.property(text, text, (first, second) => {
    for (const id of [`@${first}:${second}`, `#${first}:${second}`]) {
      if (!isUserId(id) && !isRoomAlias(id)) continue;
      expect(`${id[0]}${localpartOf(id)}:${serverNameOf(id)}`).toBe(id);
      expect(Buffer.byteLength(id)).toBeLessThanOrEqual(255);
      expect(serverNameOf(id)).not.toMatch(/[\s/\\?#@%]/);
    }
    const mxc = parseMxc(`mxc://${first}/${second}`);
    const path = mxc && `/download/${mxc.serverName}/${mxc.mediaId}`;
    if (path) expect(new URL(path, 'https://example.org').pathname).toBe(path);
  });
  fc.assert(staysSafe, { seed: 1, numRuns: 5000 });
});
