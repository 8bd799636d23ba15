const VARIANTS = /[\u0130\u2002-\u200a\u2010-\u2015\u2019\u202f\u2212\u3000\u301c]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
/** Answered without a scan for most English mail, which is stored a byte a character. */
const BEYOND_LATIN = /[\u0100-\uffff]/;
export const JAPANESE = /[\u3041-\u9fff]/;
const FULL_WIDTH_SHIFT = 0xfee0;

const halfWidthOf = (wide: string): string =>
  String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT);

function plainOf(variant: string): string {
  if (variant.trim() === '') return ' ';
  // The one letter whose lower case is longer than itself.
  if (variant === '\u0130') return 'i';
  if (variant === '\u2019') return "'";
  return variant === '\u301c' ? '~' : '-';
}

/** Lower case, half width, plain spaces and dashes. Unlike NFKC, it keeps every offset. */
export function plainForm(text: string): string {
  const narrow = BEYOND_LATIN.test(text)
    ? text.replace(FULL_WIDTH, halfWidthOf).replace(VARIANTS, plainOf)
    : text;
  return narrow.replaceAll('\t', ' ').replaceAll('\u00a0', ' ').toLowerCase();
}
