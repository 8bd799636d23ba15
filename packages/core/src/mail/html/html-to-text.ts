import { decodeHTML } from 'entities/decode';
import { BLOCKS, CELLS, PARAGRAPHS, VOID } from './elements';
import { findHiding } from './hiding';
import { LineWriter } from './line-writer';
import { OpenElements, type OpenElement } from './open-elements';
import { scanHtml } from './scan-html';

/** The text that a reader sees, with its lines and table rows. Takes linear time. */
export function htmlToText(html: string): string {
  const elements = new OpenElements();
  const writer = new LineWriter();
  scanHtml(html, {
    text: (source) => writeText(source, elements.current, writer),
    style: (css, attributes) => elements.styleSheets.add(css, attributes),
    open(name, attributes) {
      if (!VOID.has(name) && !attributes.endsWith('/')) elements.open(name, attributes);
      if (elements.current.hidden) return;
      if (name === 'br') {
        if (!findHiding(attributes)) writer.breakLine();
      } else if (name === 'tr') writer.startRow();
      else if (CELLS.has(name)) writer.startCell();
      else writeEdge(name, writer);
    },
    close(name) {
      if ((elements.close(name) ?? elements.current).hidden) return;
      if (name === 'br') writer.breakLine();
      else if (name === 'tr' || name === 'table') writer.endRow();
      else writeEdge(name, writer);
    },
  });
  return writer.finish();
}

function writeEdge(name: string, writer: LineWriter): void {
  if (BLOCKS.has(name)) writer.breakBlock(1);
  else if (PARAGRAPHS.has(name)) writer.breakBlock(2);
}

function writeText(source: string, element: OpenElement, writer: LineWriter): void {
  if (element.hidden || element.hidesOwnText) return;
  const text = source.includes('&') ? decodeHTML(source) : source;
  // As in plain text, so that the dates in a quoted message are known to be quoted.
  const prefix = element.quoted ? '> ' : '';
  if (!element.preformatted) return writer.write(text, prefix);
  text.split('\n').forEach((line, index) => {
    if (index > 0) writer.breakLine();
    writer.write(line, prefix);
  });
}
