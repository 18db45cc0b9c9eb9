// Reduces Greek and Greeklish words to one phonetic spelling, in which "8" is θ and "x" is χ or ξ.

const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρσςτυφχω';
const LATIN_LETTERS = 'avgdezi8iklmnxoprsstyfxo';
const LATIN_BY_GREEK = {
  ...Object.fromEntries([...GREEK_LETTERS].map((letter, index) => [letter, LATIN_LETTERS[index]])),
  ψ: 'ps',
};

const PHONETIC_RULES = [
  [/ch|kh|ks|3/g, 'x'],
  [/th|9/g, '8'],
  [/ph/g, 'f'],
  [/4/g, 'ps'],
  [/c/g, 'k'],
  [/o[uy]/g, 'o'],
  [/m[pb]|b/g, 'v'],
  [/([ae])[uyv]/g, '$1f'],
  [/ai/g, 'e'],
  [/w/g, 'o'],
  [/[huy]/g, 'i'],
  [/[eo]i/g, 'i'],
  [/n[td]/g, 'd'],
  [/g[gk]|ng/g, 'g'],
  [/(.)\1+/g, '$1'],
];

const MIN_STEM_LENGTH = 3;

/** Removes case and accents. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Splits text into folded words. The dots of an abbreviation such as Α.Π.Θ. do not split it. */
export function splitWords(text) {
  return (
    foldText(text)
      .replace(/\.(?![a-zα-ω]{2})/g, '')
      .match(/[a-z0-9α-ω]+/g) ?? []
  );
}

export function spellPhonetically(word) {
  if (/^\d{2,}$/.test(word)) return word;
  const latin = word.replace(/[α-ω]/g, (letter) => LATIN_BY_GREEK[letter]);
  return PHONETIC_RULES.reduce((text, [pattern, sound]) => text.replace(pattern, sound), latin);
}

/** Returns each reading of a typed word. Greeklish "h" is η, χ or part of a digraph such as "th". */
export function listSpellings(word) {
  const readings = [
    word,
    word.replace(/^y(?=[ui]x)/, 'ps'),
    word.replace(/h(?![aeiouyw])/g, 'i'),
    word.replace(/([^t])h/g, '$1i'),
    word.replace(/thh/g, '8i').replace(/h(?![aeiouyw])/g, 'i'),
    word.replace(/(^|[^tckp])h(?=[aeiouywnrt])/g, '$1x'),
  ];
  return [...new Set([...new Set(readings)].map(spellPhonetically))];
}

/** Removes the inflected ending of a phonetic spelling: "iatrikis" becomes "iatrik". */
export function removeEnding(spelling) {
  const stem = spelling.replace(/[aeio]+[sn]?$/, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : spelling;
}

/** Returns whether each word of `query` starts a word of `text`, in Greek or Greeklish. */
export function matchesTypedText(text, query) {
  const terms = splitWords(text).map(spellPhonetically);
  const startsTerm = (spelling) => terms.some((term) => term.startsWith(spelling));
  return splitWords(query).every((word) => listSpellings(word).some(startsTerm));
}
