import { INVISIBLE, withoutNeedlessInvisible } from '../../text/characters';

/** Anything but a single plain space. The ideographic space is content in Japanese layouts. */
const SPACES = /[ \t\n\r\f\u00a0\u2007]{2,}|[\t\n\r\f\u00a0\u2007]/g;
/** Newsletters pad their preview with invisible characters. One look spares most lines two passes. */
const UNUSUAL = new RegExp(`[\t\n\r\f\u00a0\u2007${INVISIBLE}]`);

/** Builds lines from running text, with at most one empty line between them. */
export class LineWriter {
  private readonly lines: string[] = [];
  private line = '';
  private prefix = '';
  /** Line ends that are written only if more text follows. */
  private pendingBreaks = 0;
  /** The line on which the current table row began. */
  private rowLine = -1;
  private atCellStart = false;

  write(text: string, prefix: string): void {
    if (text.trim() === '') {
      if (this.pendingBreaks === 0) this.line += text;
      return;
    }
    if (this.pendingBreaks > 0) this.endLine();
    if (this.rowLine === Infinity) this.rowLine = this.lines.length;
    this.line += text;
    this.prefix = prefix;
    this.atCellStart = false;
  }

  /** Keeps two words apart. */
  space(): void {
    this.line += ' ';
  }

  /** The edge of a block: edges that meet share their line ends. */
  breakBlock(lineEnds: number): void {
    if (lineEnds > this.pendingBreaks && !this.atCellStart) this.pendingBreaks = lineEnds;
  }

  breakLine(): void {
    if (!this.atCellStart) this.pendingBreaks += 1;
  }

  startRow(): void {
    this.atCellStart = false;
    this.breakBlock(1);
    this.rowLine = Infinity;
  }

  /** Cells of one line each share that line, even when each wraps its text in a paragraph. */
  startCell(): void {
    this.space();
    if (this.rowLine !== this.lines.length) return;
    this.pendingBreaks = 0;
    this.atCellStart = true;
  }

  endRow(): void {
    this.startRow();
    this.rowLine = -1;
  }

  finish(): string {
    this.endLine();
    return this.lines.join('\n').trim();
  }

  private endLine(): void {
    let line = this.line.trim();
    if (UNUSUAL.test(line) || line.includes('  ')) {
      line = withoutNeedlessInvisible(line).replace(SPACES, ' ').trim();
    }
    if (line) this.lines.push(this.prefix + line);
    if (this.pendingBreaks > 1 && this.lines[this.lines.length - 1]) this.lines.push('');
    this.line = '';
    this.pendingBreaks = 0;
  }
}
