import { IMPLIED_ENDS, NOT_INLINE, UNSEEN, type Box } from './elements';
import { findHiding } from './hiding';
import { StyleSheets } from './style-sheets';

/** An open element, with what it and its ancestors do to the text inside. */
export interface OpenElement {
  name: string;
  /** The nearest of it and its ancestors that is not inline. */
  container: string;
  box: Box;
  hidden: boolean;
  hidesOwnText: boolean;
  preformatted: boolean;
  quoted: boolean;
}

const DOCUMENT: OpenElement = {
  name: '',
  container: '',
  box: null,
  hidden: false,
  hidesOwnText: false,
  preformatted: false,
  quoted: false,
};

/** A reply's quotation says so; a bare blockquote is only an indent. */
const QUOTATION = /cite|quote/i;

/** The elements around the current position, in mail's HTML with its missing and stray end tags. */
export class OpenElements {
  current = DOCUMENT;
  readonly styleSheets = new StyleSheets();
  private readonly ancestors: OpenElement[] = [];
  /** So that a stray end tag costs no search. */
  private readonly counts = new Map<string, number>();

  open(name: string, attributes: string): void {
    const impliedEnds = IMPLIED_ENDS.get(name);
    while (impliedEnds?.has(this.current.container)) this.pop();
    const parent = this.current;
    const hiding = attributes && !parent.hidden ? findHiding(attributes) : null;
    this.ancestors.push(parent);
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
    const isInline = !NOT_INLINE.has(name);
    this.current = {
      name,
      container: isInline ? parent.container : name,
      box: isInline && attributes ? this.styleSheets.box(name, attributes) : null,
      hidden:
        parent.hidden ||
        hiding === 'all' ||
        UNSEEN.has(name) ||
        this.styleSheets.hides(name, attributes),
      hidesOwnText: hiding === 'ownText',
      preformatted: parent.preformatted || name === 'pre',
      quoted: parent.quoted || (name === 'blockquote' && QUOTATION.test(attributes)),
    };
  }

  /** Ends the innermost element of this name, and all that were left open inside it. */
  close(name: string): OpenElement | null {
    if (!this.counts.get(name)) return null;
    while (this.current.name !== name) this.pop();
    return this.pop();
  }

  private pop(): OpenElement {
    const closed = this.current;
    this.counts.set(closed.name, (this.counts.get(closed.name) ?? 1) - 1);
    this.current = this.ancestors.pop() ?? DOCUMENT;
    return closed;
  }
}
