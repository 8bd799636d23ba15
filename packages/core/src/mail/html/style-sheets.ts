import { readAttribute, readDeclarations } from './attributes';
import { boxOf, type Box } from './elements';
import { classesOf, type Tag } from './tags';

const COMMENT = /\/\*[^]*?(?:\*\/|$)|<!--|-->/g;
const ANY_SCREEN = /^(?:all|screen)?$/i;
const CLASS = /\.[\w-]+/g;
/** `.preheader` or `span.preheader`. */
const SIMPLE_SELECTOR = /^[a-z\d]*\.[\w-]+$/;

/**
 * Knows the classes that a mail's style sheets hide or draw as boxes. There is no cascade, so a class that any rule
 * displays, even under a media query, keeps its text.
 */
export class StyleSheets {
  private readonly hiddenSelectors = new Set<string>();
  private readonly displayedClasses = new Set<string>();
  private readonly boxes = new Map<string, Box>();

  add(css: string, attributes: string): void {
    if (!/display/i.test(css)) return;
    const hasMediaQuery = !ANY_SCREEN.test(readAttribute(attributes, 'media') ?? '');
    let depth = 0;
    for (const rule of css.replace(COMMENT, '').split('}')) {
      const pieces = rule.split('{');
      depth += pieces.length - 1;
      if (pieces.length > 1)
        this.addRule(pieces.at(-2)!, pieces.at(-1)!, hasMediaQuery || depth > 1);
      depth = Math.max(depth - 1, 0);
    }
  }

  hides(tag: Tag): boolean {
    const hidden = this.hiddenSelectors;
    if (hidden.size === 0 || tag.style.display !== undefined) return false;
    const classes = classesOf(tag);
    return (
      classes.some((it) => hidden.has(it) || hidden.has(tag.kind.name + it)) &&
      !classes.some((it) => this.displayedClasses.has(it))
    );
  }

  /** How an inline element is drawn, by its own style or by a class. */
  box(tag: Tag): Box {
    if (tag.style.display) return boxOf(tag.style.display);
    if (this.boxes.size === 0) return null;
    const boxes = classesOf(tag).map(
      (it) => this.boxes.get(tag.kind.name + it) ?? this.boxes.get(it),
    );
    return boxes.find(Boolean) ?? null;
  }

  private addRule(selectors: string, declarations: string, isConditional: boolean): void {
    const display = /display/i.test(declarations) && readDeclarations(declarations).get('display');
    if (!display) return;
    if (display !== 'none') {
      for (const it of selectors.match(CLASS) ?? []) this.displayedClasses.add(it);
    }
    if (isConditional) return;
    for (const selector of selectors.split(',').map((it) => it.trim())) {
      if (!SIMPLE_SELECTOR.test(selector)) continue;
      if (display === 'none') this.hiddenSelectors.add(selector);
      else this.boxes.set(selector, boxOf(display));
    }
  }
}
