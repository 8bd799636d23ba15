import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { htmlToText } from './html-to-text';

describe('htmlToText', () => {
  it.each([
    ['running text', ' One\n  <B>tw</B>o&nbsp;&nbsp;three ', 'One two three'],
    ['line breaks', 'a<br>b<BR/><br><br>c</br>d', 'a\nb\n\nc\nd'],
    ['paragraphs', '<h1>a</h1><p>b<p>c', 'a\n\nb\n\nc'],
    ['nested blocks', '<div><div>a</div></div>\n<div>b</div>c', 'a\nb\nc'],
    ['an empty line as Gmail writes it', '<div>a</div><div><br></div><div>b</div>', 'a\n\nb'],
    ['lists', '<ul><li>a<li>b</ul>', 'a\nb'],
    ['table rows', '<table><tr><th>Due<td>May 4<tr><td>Fee</td><td>9</table>', 'Due May 4\nFee 9'],
    ['cells with paragraphs', '<tr><td><p>Due</p></td><td><p>May 4</p></td></tr>', 'Due May 4'],
    ['columns of several lines', '<tr><td><p>a</p><p>b</p></td><td><p>c</p></td>', 'a\n\nb\n\nc'],
    ['a table in a cell', '<tr><td>a<td><table><tr><td>b<tr><td>c</table>', 'a\nb\nc'],
    ['preformatted lines', '<pre>a\nb\n\nc</pre>d\ne', 'a\nb\n\nc\n\nd e'],
    ['a quoted reply', 'a<blockquote type="cite">b<br>c</blockquote>d', 'a\n\n> b\n> c\n\nd'],
    ['an indent', '<blockquote>a</blockquote>', 'a'],
    ['entities', '&lt;b&gt; &yen;5 &#x4F1A;&#8364; &amp;amp; R&D', '<b> ¥5 会€ &amp; R&D'],
    ['signs that start no tag', '1 < 2 <3 a > b', '1 < 2 <3 a > b'],
    ['brackets in attributes', `<a title="a>b" href='c>d' id=it's>e</a>`, 'e'],
    ['ideographic spaces', '日時　5月4日', '日時　5月4日'],
    ['ruby', '<ruby>会<rp>(<rt>かい<rp>)</ruby>議', '会議'],
    ['preview padding', 'a&zwnj;&nbsp;&#847;&#8199; b&shy;c', 'a bc'],
    ['a tag that the cut left open', 'a<img src="https://exam', 'a'],
  ])('keeps %s', (_kind, html, text) => {
    expect(htmlToText(html)).toBe(text);
  });

  it.each([
    '<!DOCTYPE html><?xml version="1.0"?><head><title>x</title></head>',
    '<STYLE>p > b { content: "<p>x" }</STYLE>',
    '<style>x<body>',
    '<script>if (a<b) x("</div>")</script>',
    '<!-- <p>x</p> --><!-->',
    '<!--[if mso]><p>x</p><![endif]-->',
    '<xml><o:PixelsPerInch>96</o:PixelsPerInch></xml>',
    '<svg><text>x</text></svg><svg/>',
    '<div style="DISPLAY : none !important"><div>x</div>x<br></div>',
    '<span hidden>x</span>',
    "<span style='visibility:hidden'>x</span>",
    '<span style="opacity: 0.0">x</span>',
    '<span style="max-height:0px;overflow:hidden">x</span>',
    '<span style="font-size:0">x</span>',
    '<span style="font-family:&quot;A&quot;;display:none">x</span>',
    '<b><span style="display:none">x</b>',
    '<img style="display:none" alt="x">',
    '<style>/* } */ .a, .teaser { DISPLAY: none !important }</style><i class="b teaser">x</i>',
    '<style><!-- @media print { p { color: red } } i.Top { display: none } --></style><i class=Top>x</i>',
  ])('drops %s', (html) => {
    expect(htmlToText(`a${html}b`)).toBe('ab');
  });

  it.each([
    '<!--[if !mso]><!-->a<!--<![endif]-->',
    '<td style="font-size:0px"><div style="font-size:13px">a</div></td>',
    '<div style="overflow:hidden;opacity:0.9;font-size:0.9em;mso-hide:all">a</div>',
    '<div aria-hidden="true" class="hidden on phones" title="display:none">a</div>',
    '<div style="display:none;display:block">a</div>',
    '<p hidden>x<p>a',
    '<tr><td hidden>x<td>a',
    '<tr><td><span hidden>x<td>a',
    '<title/>a',
    '<style>@media (max-width: 600px) { .a { color: red } .b { display: none } }</style><p class=b>a',
    '<style media="print">.b { display: none }</style><p class=b>a',
    '<style>.b { display: none } @media screen { .b { display: block } }</style><p class=b>a',
    '<style>.b { display: none } .open { display: block }</style><p class="b open">a',
    '<style>.b { display: none }</style><p class=b style="display:block">a',
    '<style>.c .b, i.b, .b:hover, .bb { display: none }</style><p class=b>a',
  ])('shows %s', (html) => {
    expect(htmlToText(html)).toBe('a');
  });

  // At this length a quadratic pass would not end within the test's time limit.
  it.each(['<', '<a ', '<a b="', '<!--', '<style>', '<div>', '<b></i>', '<p hidden ', '&', ' '])(
    'gets through a million of %j',
    (piece) => {
      expect(htmlToText(`start${piece.repeat(1e6 / piece.length)}`)).toMatch(/^start[<&]*$/);
    },
  );

  it.each(['/*', '{', '}', '.a,', '.a{display:none}'])('gets through a sheet of %j', (piece) => {
    const css = `.b{display:none}${piece.repeat(1e6 / piece.length)}`;
    expect(htmlToText(`<style>${css}</style><p class=b>x<p class=c>a`)).toBe('a');
  });
});

describe('htmlToText on generated HTML', () => {
  const visibleTag = fc.constantFrom('div', 'P', 'span', 'td', 'tr', 'table', 'li', 'pre', 'o:p');
  const attributes = fc.constantFrom('', ' title="a>b"', " class='hidden'", ' style=display:block');
  const words = fc.string({ unit: fc.constantFrom('a', '語', '<', '&', '>', ' ', '\n', '🙂') });
  const escape = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const unseen = fc.constantFrom('<!--x-->', '<style>x</style>', '<i hidden><i>x</i>x</i>', '<br>');
  const { tree } = fc.letrec<{ tree: { html: string; text: string } }>((tie) => ({
    tree: fc.oneof(
      { maxDepth: 4 },
      words.map((text) => ({ html: escape(text), text })),
      unseen.map((html) => ({ html, text: '' })),
      fc.tuple(visibleTag, attributes, fc.array(tie('tree'))).map(([tag, rest, children]) => ({
        html: `<${tag}${rest}>${children.map(({ html }) => html).join('')}</${tag}>`,
        text: children.map(({ text }) => text).join(''),
      })),
    ),
  }));

  it('keeps all visible text in order, and nothing else', () => {
    const property = fc.property(tree, ({ html, text }) => {
      expect(htmlToText(html).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    });
    fc.assert(property, propertyRuns(500));
  });

  it('gives tidy lines, no longer than any soup of markup', () => {
    // prettier-ignore
    const piece = fc.constantFrom(
      '<', '>', '</', '"', '=', ' ', '\n', '\t', 'a', '&', '&nbsp;', '&zwnj;', '&#10;', '<!--', '-->',
      '<p>', '</p>', '<br>', '<tr>', '<td>', '</tr>', '<pre>', '<style', '<i hidden', '<div', '\u3000',
    );
    const property = fc.property(fc.string({ unit: piece, maxLength: 40, size: 'max' }), (html) => {
      const text = htmlToText(html);
      expect(text.length).toBeLessThanOrEqual(html.length);
      expect(text).not.toMatch(/^\s|\s$|\n{3}| {2}| \n|\n |\t/);
    });
    fc.assert(property, propertyRuns(1000));
  });
});

describe('words that only their boxes keep apart', () => {
  it.each([
    [
      '<span style="display: block">Total</span><span style="DISPLAY:block">Due</span>',
      'Total\nDue',
    ],
    [
      '<style>.row{display:block}</style><b class="a row">Gate</b><b class=row>Seat</b>',
      'Gate\nSeat',
    ],
    [
      '<span style="display:inline-block">Men</span><span style="display:inline-block">Kids</span>',
      'Men Kids',
    ],
    ['<a href="/a"><b>Men</b></a><img src=x><a href="/b">Kids</a>', 'Men Kids'],
    ['<button>Yes</button><button>No</button>', 'Yes No'],
    ['<a href="/a">exam</a><a href="/a"><b>ple</b></a>', 'example'],
    ['<span style="display:inline">Re</span><span>new</span><a href="/a">al</a>', 'Renewal'],
  ])('reads %s', (html, text) => {
    expect(htmlToText(html)).toBe(text);
  });
});
