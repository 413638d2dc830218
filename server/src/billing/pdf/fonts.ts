import {fileURLToPath} from 'node:url';
import {Font} from '@react-pdf/renderer';

const WEIGHTS = [400, 700] as const;
const MAX_UNBROKEN_WORD_LENGTH = 18;

type Weight = (typeof WEIGHTS)[number];

interface FontFamily {
  name: string;
  /** Matches text that needs this family. */
  pattern: RegExp;
  resolveUrl(weight: Weight): string | URL;
}

const defineNotoSubset = (subset: string, pattern: RegExp): FontFamily => ({
  name: `NotoSans-${subset}`,
  pattern,
  resolveUrl: weight =>
    new URL(
      `files/noto-sans-${subset}-${weight}-normal.woff`,
      import.meta.resolve('@fontsource/noto-sans'),
    ),
});

const defineScriptFont = (
  packageEntryUrl: string,
  name: string,
  pattern: RegExp,
): FontFamily => ({
  name,
  pattern,
  resolveUrl: weight =>
    new URL(
      `../fonts/${name}-${weight === 700 ? 'Bold' : 'Regular'}.ttf`,
      packageEntryUrl,
    ),
});

/** In fallback order. The two Latin subsets also hold the currency symbols. */
const FONT_FAMILIES: FontFamily[] = [
  defineNotoSubset('latin', /./),
  defineNotoSubset('latin-ext', /./),
  defineNotoSubset('vietnamese', /[\u0102-\u01b0\u1ea0-\u1ef9]/),
  defineNotoSubset('cyrillic', /\p{sc=Cyrillic}/u),
  defineNotoSubset('cyrillic-ext', /\p{sc=Cyrillic}/u),
  defineNotoSubset('greek', /\p{sc=Greek}/u),
  defineNotoSubset('greek-ext', /\p{sc=Greek}/u),
  defineNotoSubset('devanagari', /\p{sc=Devanagari}/u),
  defineScriptFont(
    import.meta.resolve('@embedpdf/fonts-arabic'),
    'NotoNaskhArabic',
    /\p{sc=Arabic}/u,
  ),
  defineScriptFont(
    import.meta.resolve('@embedpdf/fonts-hebrew'),
    'NotoSansHebrew',
    /\p{sc=Hebrew}/u,
  ),
  {
    name: 'UnifontEX',
    pattern:
      /[^ -\u024f\u1e00-\u1eff\u2010-\u2026€\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Devanagari}\p{sc=Arabic}\p{sc=Hebrew}]/u,
    resolveUrl: () =>
      import.meta
        .resolve('@fontsource/unifontex/files/unifontex-latin-400-normal.woff'),
  },
];

/** Words wrap whole. Only one that could overflow its column may break, between any two characters. */
const splitLongWord = (word: string): string[] =>
  word.length > MAX_UNBROKEN_WORD_LENGTH
    ? [...word].flatMap(character => [character, ''])
    : [word];

/** Registering reads no file: a family is loaded by the first document that names it. */
export const registerFonts = (): void => {
  for (const {name, resolveUrl} of FONT_FAMILIES) {
    Font.register({
      family: name,
      fonts: WEIGHTS.map(fontWeight => ({
        fontWeight,
        src: fileURLToPath(resolveUrl(fontWeight)),
      })),
    });
  }
  Font.registerHyphenationCallback(splitLongWord);
};

export const selectFontFamilies = (text: string): string[] =>
  FONT_FAMILIES.filter(({pattern}) => pattern.test(text)).map(({name}) => name);
