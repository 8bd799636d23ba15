import { decodeHTML } from 'entities/decode';
import { readAttribute } from './attributes';
import type { Box, ElementKind } from './elements';
import { LineWriter } from './line-writer';
import { OpenElements, type OpenElement } from './open-elements';
import { scanHtml } from './scan-html';

/** The text that a reader sees, with its lines and table rows. Takes linear time. */
export function htmlToText(html: string): string {
  const elements = new OpenElements();
  const writer = new LineWriter();
  /** The attributes of the latest link, and whether nothing was written since it ended. */
  let link = '';
  let followsLink = false;
  scanHtml(html, {
    text(source) {
      followsLink = false;
      writeText(source, elements.current, writer);
    },
    style: (css, attributes) => elements.styleSheets.add(css, attributes),
    open(tag) {
      const { kind, attributes, hasContent } = tag;
      const { name } = kind;
      if (hasContent) elements.open(tag);
      if (elements.current.hidden) return;
      if (name === 'a') {
        // Editors split one link in two where its style changes, even inside a word.
        const isAnother =
          followsLink && readAttribute(attributes, 'href') !== readAttribute(link, 'href');
        if (isAnother) writer.space();
        link = attributes;
      }
      if (name === 'br') {
        if (!tag.style.hiding) writer.breakLine();
      } else if (name === 'tr') writer.startRow();
      else if (kind.isCell) writer.startCell();
      else writeEdge(kind, hasContent ? elements.current.box : null, writer);
    },
    close(kind) {
      const { name } = kind;
      const closed = elements.close(name);
      if ((closed ?? elements.current).hidden) return;
      if (name === 'a') followsLink = true;
      if (name === 'br') writer.breakLine();
      else if (name === 'tr' || name === 'table') writer.endRow();
      else writeEdge(kind, closed?.box ?? null, writer);
    },
  });
  return writer.finish();
}

function writeEdge({ name, lineEnds }: ElementKind, box: Box, writer: LineWriter): void {
  if (lineEnds > 0) writer.breakBlock(lineEnds);
  else if (box === 'block') writer.breakBlock(1);
  else if (box || name === 'button') writer.space();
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
