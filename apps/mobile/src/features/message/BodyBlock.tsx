import type { Highlight, Span } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { CardSlice } from '@/components/CardSlice';
import { Column } from '@/components/Column';
import { MarkedText } from '@/components/MarkedText';

interface BodyBlockProps {
  body: string;
  block: Span;
  highlights: readonly Highlight[];
  current?: Highlight;
  first: boolean;
  last: boolean;
}

/** Plain text only: nothing in a mail is a link, and nothing remote is loaded. */
export function BodyBlock({
  body,
  block,
  highlights,
  current,
  first,
  last,
}: BodyBlockProps): ReactElement {
  // A blank last line is only drawn if something is on it.
  const endsBlank = block.start === block.end || body[block.end - 1] === '\n';
  return (
    <Column>
      <CardSlice first={first} last={last}>
        <MarkedText selectable text={body} part={block} highlights={highlights} current={current}>
          {endsBlank && ' '}
        </MarkedText>
      </CardSlice>
    </Column>
  );
}
