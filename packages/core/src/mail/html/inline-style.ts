import { readAttribute, readDeclarations } from './attributes';

/** What an element's `hidden` and `style` attributes do to it. */
export interface InlineStyle {
  /** `ownText`: a font size of 0 hides the element's own text, but its children set theirs. */
  hiding: 'all' | 'ownText' | null;
  display: string | undefined;
}

export const NO_STYLE: InlineStyle = { hiding: null, display: undefined };

/** A cheap test that nearly all elements fail. */
const MAY_MATTER = /hidden|display|opacity|font-size: ?[01](?![\d.])/i;
const ZERO = /^0(?:\.0*)?(?:[a-z]+|%)?$/;

export function readInlineStyle(attributes: string): InlineStyle {
  if (!MAY_MATTER.test(attributes)) return NO_STYLE;
  const declared = readDeclarations(readAttribute(attributes, 'style') ?? '');
  const display = declared.get('display');
  const isZero = (property: string): boolean => ZERO.test(declared.get(property) ?? '');
  const isClipped =
    declared.get('overflow') === 'hidden' && ['max-height', 'max-width'].some(isZero);
  const isInvisible = declared.get('visibility') === 'hidden' || isZero('opacity');
  const isLeftOut = display === 'none' || readAttribute(attributes, 'hidden') !== null;
  if (isLeftOut || isInvisible || isClipped) return { hiding: 'all', display };
  const isTiny = isZero('font-size') || declared.get('font-size') === '1px';
  return { hiding: isTiny ? 'ownText' : null, display };
}
