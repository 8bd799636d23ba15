function names(list: string): Set<string> {
  return new Set(list.split(' '));
}

/** Have no content and no end tag. */
export const VOID = names('area base br col embed hr img input link meta param source track wbr');

/** Never shown. Ruby readings would break up the word that they annotate. */
export const UNSEEN = names('template select svg xml rt rp');

/** Have an empty line before and after. */
export const PARAGRAPHS = names('p h1 h2 h3 h4 h5 h6 blockquote pre hr');

/** Start and end a line. */
export const BLOCKS = names(
  'address article aside caption center dd div dl dt fieldset figcaption figure footer form ' +
    'header legend li main nav ol section summary table tr ul',
);

export const CELLS = names('td th');

/** How an element that is inline by its name is drawn: on lines of its own, or as a box in a line. */
export type Box = 'block' | 'inline' | null;

/** From a value of CSS's `display`. */
export function boxOf(display = ''): Box {
  if (/^(?:block|flex|grid|list-item|table|table-row)$/.test(display)) return 'block';
  return /^(?:inline-|table-cell)/.test(display) ? 'inline' : null;
}

export const NOT_INLINE = new Set([...PARAGRAPHS, ...BLOCKS, ...CELLS, ...UNSEEN]);

/** For a start tag, the open elements that it ends although their end tag was left out. */
export const IMPLIED_ENDS = new Map([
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
