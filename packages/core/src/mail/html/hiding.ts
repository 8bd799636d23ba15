import { readAttribute, readDeclarations } from './attributes';

/** `ownText`: a font size of 0 hides the element's own text, but its children set theirs. */
export type Hiding = 'all' | 'ownText' | null;

/** A cheap test that nearly all visible elements fail. */
const MAY_HIDE = /hidden|display|opacity|font-size: ?[01](?![\d.])/i;
const ZERO = /^0(?:\.0*)?(?:[a-z]+|%)?$/;

/** What an element's `hidden` attribute or inline style hides. */
export function findHiding(attributes: string): Hiding {
  if (!MAY_HIDE.test(attributes)) return null;
  if (readAttribute(attributes, 'hidden') !== null) return 'all';
  const declared = readDeclarations(readAttribute(attributes, 'style') ?? '');
  const isZero = (property: string): boolean => ZERO.test(declared.get(property) ?? '');
  const isClipped =
    declared.get('overflow') === 'hidden' && ['max-height', 'max-width'].some(isZero);
  const isInvisible = declared.get('visibility') === 'hidden' || isZero('opacity');
  if (declared.get('display') === 'none' || isInvisible || isClipped) return 'all';
  return isZero('font-size') || declared.get('font-size') === '1px' ? 'ownText' : null;
}
