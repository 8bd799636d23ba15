import { latin1toString } from '@exodus/bytes/single-byte.js';
import { expectWithin } from './limits';

/** One whole response. */
export interface Frame {
  /**
   * One character per byte, without the line end. A line feed and an index stand in for each
   * literal; nothing else in a line can be mistaken for that.
   */
  text: string;
  literals: Uint8Array[];
}

export interface Framer {
  /** Throws `badResponse` past a limit. Literals may be views of `chunk`. */
  push(chunk: Uint8Array): void;
  /** The bytes so far of the response that is still arriving. */
  unfinishedBytes(): number;
}

const LINE_FEED = 10;
const LITERAL_SIZE = /^\{\d+\}$/;
// These end in free text, where "{5}" is only text.
const STATUS_OR_CONTINUATION = /^(?:\+|\S+ (?:OK|NO|BAD|BYE|PREAUTH) )/i;

/** Cuts a byte stream into responses (RFC 3501, 2.2.2 and 4.3), however it is chunked. */
export function createFramer(onFrame: (frame: Frame, bytes: number) => void): Framer {
  let frame: Frame = { text: '', literals: [] };
  let frameBytes = 0;
  let line = '';
  let literalSize = 0;
  let literalMissing = 0;

  /** Where `text` announces a literal, or -1. */
  function announcementIn(text: string): number {
    if (text[text.length - 1] !== '}') return -1;
    if (frame.text === '' && STATUS_OR_CONTINUATION.test(text)) return -1;
    const start = text.lastIndexOf('{');
    return start >= 0 && LITERAL_SIZE.test(text.slice(start)) ? start : -1;
  }

  function endLine(): void {
    const text = line[line.length - 1] === '\r' ? line.slice(0, -1) : line;
    line = '';
    const announcement = announcementIn(text);
    if (announcement < 0) {
      const finished = { text: frame.text + text, literals: frame.literals };
      const bytes = frameBytes;
      frame = { text: '', literals: [] };
      frameBytes = 0;
      onFrame(finished, bytes);
      return;
    }
    literalSize = literalMissing = Number(text.slice(announcement + 1, -1));
    expectWithin('literalBytes', literalSize);
    expectWithin('literalsPerResponse', frame.literals.length + 1);
    frame.text += `${text.slice(0, announcement)}\n${frame.literals.length} `;
    if (literalSize === 0) frame.literals.push(new Uint8Array(0));
  }

  function readLine(chunk: Uint8Array, start: number): number {
    const lineFeed = chunk.indexOf(LINE_FEED, start);
    const next = lineFeed < 0 ? chunk.length : lineFeed + 1;
    expectWithin('responseBytes', (frameBytes += next - start));
    line += latin1toString(chunk.subarray(start, lineFeed < 0 ? next : lineFeed));
    if (lineFeed >= 0) endLine();
    return next;
  }

  function readLiteral(chunk: Uint8Array, start: number): number {
    const piece = chunk.subarray(start, start + literalMissing);
    const { literals } = frame;
    expectWithin('responseBytes', (frameBytes += piece.length));
    if (piece.length === literalSize) literals.push(piece);
    else {
      if (literalMissing === literalSize) literals.push(new Uint8Array(literalSize));
      literals[literals.length - 1]!.set(piece, literalSize - literalMissing);
    }
    literalMissing -= piece.length;
    return start + piece.length;
  }

  return {
    push(chunk) {
      for (let at = 0; at < chunk.length;) {
        at = literalMissing > 0 ? readLiteral(chunk, at) : readLine(chunk, at);
      }
    },
    unfinishedBytes: () => frameBytes,
  };
}
