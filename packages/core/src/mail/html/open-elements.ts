import type { Box } from './elements';
import { StyleSheets } from './style-sheets';
import type { Tag } from './tags';

/** An open element, with what it and its ancestors do to the text inside. */
export interface OpenElement {
  name: string;
  parent: OpenElement | null;
  /** Whether it is in `counts`; if so, its ancestors are too. */
  isCounted: boolean;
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
  parent: null,
  isCounted: true,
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
  /** Of open elements by name, so that a stray end tag costs no search. Tidy HTML needs none. */
  private readonly counts = new Map<string, number>();

  open(tag: Tag): void {
    const { name, impliedEnds, isInline, isUnseen } = tag.kind;
    while (impliedEnds?.has(this.current.container)) this.pop();
    const parent = this.current;
    const { hiding } = tag.style;
    this.current = {
      name,
      parent,
      isCounted: false,
      container: isInline ? parent.container : name,
      box: isInline ? this.styleSheets.box(tag) : null,
      hidden: parent.hidden || hiding === 'all' || isUnseen || this.styleSheets.hides(tag),
      hidesOwnText: hiding === 'ownText',
      preformatted: parent.preformatted || name === 'pre',
      quoted: parent.quoted || (name === 'blockquote' && QUOTATION.test(tag.attributes)),
    };
  }

  /** Ends the innermost element of this name, and all that were left open inside it. */
  close(name: string): OpenElement | null {
    if (this.current.name === name) return this.pop();
    for (let element = this.current; !element.isCounted; element = element.parent!) {
      element.isCounted = true;
      this.count(element.name, 1);
    }
    if (!this.counts.get(name)) return null;
    while (this.current.name !== name) this.pop();
    return this.pop();
  }

  private pop(): OpenElement {
    const closed = this.current;
    if (closed.isCounted) this.count(closed.name, -1);
    this.current = closed.parent ?? DOCUMENT;
    return closed;
  }

  private count(name: string, change: number): void {
    this.counts.set(name, (this.counts.get(name) ?? 0) + change);
  }
}
