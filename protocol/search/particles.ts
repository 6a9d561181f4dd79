const SHORTEST_STEM = 2;

/** Conjunctions, prepositions and the article, which Arabic and Hebrew write onto the next word. */
const LEADING_PARTICLES = [
  /^[وف]/,
  /^[وف]?[بكل]/,
  /^[وف]?(?:[بك]?ال|لل)/,
  /^[ובהכלמש]/,
  /^(?:ו[בהכלמש]|ש[בהכלמ]|מה|כש)/,
  /^(?:וש[בהכלמ]|ומה|וכש|כשה)/,
];
const ARABIC_ARTICLE = /^[وف]?[بك]?(?=ال)/;
const ARABIC_OR_HEBREW = /^[\u05D0-\u06FF]/;

/** The other forms under which a folded word is found: itself, less its leading particles. */
export function stemsOf(word: string): string[] {
  if (!ARABIC_OR_HEBREW.test(word)) return [];
  const stems = [...LEADING_PARTICLES, ARABIC_ARTICLE].map((particle) =>
    word.replace(particle, ''),
  );
  return [...new Set(stems)].filter((stem) => stem !== word && stem.length >= SHORTEST_STEM);
}
