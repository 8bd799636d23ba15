import type { Highlight, Span } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { CardSlice } from '@/components/CardSlice';
import { Column } from '@/components/Column';
import { MarkedText } from '@/components/MarkedText';
import type { TappableFact } from './fact-action';

interface BodyBlockProps {
  body: string;
  block: Span;
  highlights: readonly Highlight[];
  current?: Highlight;
  facts: readonly TappableFact[];
  onFactPress(fact: TappableFact): void;
  first: boolean;
  last: boolean;
}

/** Plain text only: nothing remote is loaded, and a tap on a fact only opens a sheet. */
export function BodyBlock({ body, block, first, last, ...marks }: BodyBlockProps): ReactElement {
  // A blank last line is only drawn if something is on it.
  const endsBlank = block.start === block.end || body[block.end - 1] === '\n';
  return (
    <Column>
      <CardSlice first={first} last={last}>
        <MarkedText selectable text={body} part={block} {...marks}>
          {endsBlank && ' '}
        </MarkedText>
      </CardSlice>
    </Column>
  );
}
