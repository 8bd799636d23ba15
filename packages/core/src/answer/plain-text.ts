const LINK = /(?:\b(?:https?|ftp):\/\/|\bwww\.|\bmailto:)[!#-'*-;=?-Z^-z~]*[\w/=#-]/gi;
const MARKDOWN_LINK = /(!?)\[([^[\]\n]*)\]\((?:[a-z]+:|www\.|[/#])[^()\s]*\)/gi;
const FOOTNOTE = /^\^?m?\d{1,2}$/i;
const HTML_TAG = /<\/?(?:a|b|i|p|em|strong|img|br|span|div|answer)(?:[\s/][^<>]*)?>/gi;
const EMPHASIS = /```\w*|`|\*\*|^#{1,6} /gm;
const ITALICS = /(?<![\w*])(\*|__?)([^\s*_](?:[^\n*_]*[^\s*_])?)\1(?![\w*])/g;
// eslint-disable-next-line no-control-regex -- these can hide or reorder what is shown
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Single spaces, single line breaks, and none at the ends of lines. */
export function tidySpaces(text: string): string {
  return text.replace(/\s+/g, (run) => (/[\n\r]/.test(run) ? '\n' : ' ')).trim();
}

/** Mail can talk a model into repeating a link, so an answer shows none, and no other markup. */
export function toPlainText(reply: string): string {
  const text = reply
    .replace(INVISIBLE, '')
    .replace(MARKDOWN_LINK, (_, image: string, label: string) => {
      if (image) return '';
      return FOOTNOTE.test(label) ? `[${label}]` : label;
    })
    .replace(HTML_TAG, '')
    .replace(EMPHASIS, '')
    .replace(LINK, '…')
    .replace(ITALICS, '$2');
  return tidySpaces(text);
}
