/** One character as a reader sees it: a flag, or a base with its marks, tones, tags and jamo. */
export const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u1160-\u11FF\uFF9E\uFF9F\u{E0020}-\u{E007F}]|\p{Emoji_Modifier}){0,30}/gu;

export const EMOJI = /^[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]/u;
const EMOJI_STYLE = /\p{M}|\p{Emoji_Modifier}/gu;

/**
 * What writers leave out at will: accents, Hebrew, Arabic and Syriac vowel points, the Arabic
 * stretching stroke and invisible controls. Indic, Thai and Thaana vowels and Japanese voicing marks make
 * a different word, so they stay.
 */
const OPTIONAL_MARK =
  /(?=\p{M})(?:[\u0300-\u07A5]|[\u07B1-\u08FF]|[\u1AB0-\u1AFF]|[\u1DC0-\u20FF]|[\uFB1E-\uFE2F])/gu;
const FILLER = /[\p{Default_Ignorable_Code_Point}\u0640]/gu;

/** Letters that Unicode does not decompose, under the form that people type for them. */
const PLAIN_FORMS: Record<string, string> = {
  ae: 'æ',
  b: 'ƀɓ',
  d: 'đðɗ',
  g: 'ǥ',
  h: 'ħ',
  i: 'ɨ',
  l: 'łƚ',
  o: 'ø',
  oe: 'œ',
  t: 'ŧ',
  th: 'þ',
  u: 'ʉ',
  z: 'ƶ',
  г: 'ґ',
  "'": 'ʼʻʹ',
  ا: 'ٱ',
  ك: 'ک',
  ه: 'ة',
  ي: 'ىی',
  כ: 'ך',
  מ: 'ם',
  נ: 'ן',
  פ: 'ף',
  צ: 'ץ',
};

/** Where the Arabic, Persian, Devanagari, Bengali and Thai digits start. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const KATAKANA = { first: 0x30a1, count: 86, toHiragana: -0x60 };

function buildReplacements(): Map<string, string> {
  const table = new Map<string, string>();
  for (const [plain, letters] of Object.entries(PLAIN_FORMS)) {
    for (const letter of letters) table.set(letter, plain);
  }
  for (const zero of DIGIT_ZEROS) {
    for (let digit = 0; digit < 10; digit++) {
      table.set(String.fromCharCode(zero + digit), String(digit));
    }
  }
  for (let code = KATAKANA.first; code < KATAKANA.first + KATAKANA.count; code++) {
    table.set(String.fromCharCode(code), String.fromCharCode(code + KATAKANA.toHiragana));
  }
  return table;
}

const REPLACEMENTS = buildReplacements();

/** The form in which a cluster is indexed and looked up. It may be empty, or several letters. */
export function foldCluster(cluster: string): string {
  if (EMOJI.test(cluster)) return cluster.replace(EMOJI_STYLE, '');
  const bare = cluster.normalize('NFKD').replace(OPTIONAL_MARK, '').replace(FILLER, '');
  // Going through upper case joins ß with ss, ς with σ, and ı with i.
  const caseless = bare.toLowerCase().toUpperCase().toLowerCase();
  return Array.from(caseless, (letter) => REPLACEMENTS.get(letter) ?? letter)
    .join('')
    .normalize('NFC');
}
