import type { Message } from '../../model';
import { densestStretch } from './closeness';
import { dateHits, highlightsOf, inOrder, termHits } from './hits';
import type { Focus, MessageMarks } from '../search-result';

const PASSAGE_LENGTH = 160;

/** Marks the terms, and the dates in the range; a question without a range marks every date. */
export function markMessage(message: Message, focus: Focus): MessageMarks {
  const hits = inOrder([...termHits(message.bodyText, focus), ...dateHits(message, focus.range)]);
  const body = highlightsOf(hits);
  const stretch = densestStretch(
    hits.filter((hit) => hit.worth > 0),
    PASSAGE_LENGTH,
  );
  return {
    subject: highlightsOf(termHits(message.subject, focus)),
    body,
    best: stretch ? body.findIndex(({ end }) => end > stretch.start) : body.length > 0 ? 0 : null,
  };
}
