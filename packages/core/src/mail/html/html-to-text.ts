import { decodeHTML } from 'entities/decode';
import { scanHtml } from './scan-html';

export function htmlToText(html: string): string {
  let text = '';
  const breakLine = (name: string): void => {
    if (/^(?:br|p|div|tr|li|h\d)$/.test(name)) text += '\n';
    else if (name === 'td') text += ' ';
  };
  scanHtml(html, {
    text: (source) => (text += decodeHTML(source)),
    open: breakLine,
    close: breakLine,
  });
  return text;
}
