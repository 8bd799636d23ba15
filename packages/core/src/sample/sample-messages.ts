import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ja';
import { BLANK_MAIL } from '../mail/blank-mail';
import type { Language, MailContent } from '../model';
import { personOf } from '../text/people';
import english from './messages.en.json';
import japanese from './messages.ja.json';

/**
 * All of this mail is invented. Its days are written as `today+1` or `monday-2` (of the current
 * week), and in a body as `{today+1|M/D}`, with a dayjs format.
 */
const TEMPLATES = { en: english, ja: japanese };
const PLACEHOLDER = /\{([^|]+)\|([^}]+)\}/g;

function resolveDay(reference: string, today: Dayjs): Dayjs {
  const sinceMonday = reference.startsWith('monday') ? (today.day() + 6) % 7 : 0;
  return today.add(Number(reference.replace(/^[a-z]+/, '')) - sinceMonday, 'day');
}

export function sampleMessages(language: Language, now: Date): MailContent[] {
  const today = dayjs(now).locale(language);
  const { to, messages } = TEMPLATES[language];
  return messages.map(({ received, body, ...headers }, index) => {
    const [day = '', time] = received.split(' ');
    return {
      ...BLANK_MAIL,
      ...headers,
      from: personOf(headers.from),
      messageIdHeader: `<sample-${index + 1}@example.com>`,
      to: [personOf(to)],
      receivedAt: dayjs(`${resolveDay(day, today).format('YYYY-MM-DD')} ${time}`).toISOString(),
      bodyText: body
        .join('\n')
        .replace(PLACEHOLDER, (_, reference: string, format: string) =>
          resolveDay(reference, today).format(format),
        ),
    };
  });
}
