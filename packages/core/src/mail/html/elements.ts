import { memoize } from '../../text/memoize';

function names(list: string): Set<string> {
  return new Set(list.split(' '));
}

/** Have no content and no end tag. */
const VOID = names('area base br col embed hr img input link meta param source track wbr');

/** Never shown. Ruby readings would break up the word that they annotate. */
const UNSEEN = names('template select svg xml rt rp');

/** Have an empty line before and after. */
const PARAGRAPHS = names('p h1 h2 h3 h4 h5 h6 blockquote pre hr');

/** Start and end a line. */
const BLOCKS = names(
  'address article aside caption center dd div dl dt fieldset figcaption figure footer form ' +
    'header legend li main nav ol section summary table tr ul',
);

const CELLS = names('td th');

/** For a start tag, the open elements that it ends although their end tag was left out. */
const IMPLIED_ENDS = new Map([
  ['td', CELLS],
  ['th', CELLS],
  ['tr', names('td th tr')],
  ['li', names('li')],
  ['dt', names('dt dd')],
  ['dd', names('dt dd')],
  ['rt', names('rt rp')],
  ['rp', names('rt rp')],
  ...['p', 'div', 'table', 'ul', 'ol', 'h1', 'h2', 'h3'].map((name) => [name, names('p')] as const),
]);

/** Elements whose content is not markup and is never shown, with what ends each. */
const RAW_TEXT_ENDS = new Map([
  ['style', /<\/style|<body/gi],
  ['script', /<\/script/gi],
  ['title', /<\/title|<\/head|<body/gi],
]);

/** What the lists above say of one name. */
export interface ElementKind {
  /** Lower case. */
  name: string;
  isVoid: boolean;
  isUnseen: boolean;
  isCell: boolean;
  isInline: boolean;
  /** Before and after it. */
  lineEnds: number;
  impliedEnds: Set<string> | undefined;
  rawTextEnd: RegExp | undefined;
}

export const elementNamed = memoize(
  (written): ElementKind => {
    const name = written.toLowerCase();
    const lineEnds = PARAGRAPHS.has(name) ? 2 : Number(BLOCKS.has(name));
    const isUnseen = UNSEEN.has(name);
    const isCell = CELLS.has(name);
    return {
      name,
      isVoid: VOID.has(name),
      isUnseen,
      isCell,
      isInline: lineEnds === 0 && !isUnseen && !isCell,
      lineEnds,
      impliedEnds: IMPLIED_ENDS.get(name),
      rawTextEnd: RAW_TEXT_ENDS.get(name),
    };
  },
  500,
  40,
);

/** How an element that is inline by its name is drawn: on lines of its own, or as a box in a line. */
export type Box = 'block' | 'inline' | null;

/** From a value of CSS's `display`. */
export function boxOf(display = ''): Box {
  if (/^(?:block|flex|grid|list-item|table|table-row)$/.test(display)) return 'block';
  return /^(?:inline-|table-cell)/.test(display) ? 'inline' : null;
}
