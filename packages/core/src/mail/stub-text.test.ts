import { describe, expect, it } from 'vitest';
import { isStub } from './stub-text';

const LINK = 'https://example.com/v?id=1';

describe('isStub', () => {
  it.each([
    '',
    LINK,
    'This is an HTML email.',
    'To view the message, please use an HTML compatible email viewer!',
    `Your email client does not\nsupport HTML. Please visit the following link: ${LINK}`,
    `Spring news\n\nView this email in your browser (${LINK})\n\nUnsubscribe: ${LINK}\nFern Ltd, 4 Mill Lane`,
    `Having trouble viewing this email? Click here: ${LINK}`,
    'There is no plain text version of this message.',
    'このメールはHTML形式で配信しています。',
    `メールが正しく表示されない場合は、こちらをご覧ください。\n${LINK}`,
    `ブラウザでご覧ください ${LINK}\n━━━━━━━━\n株式会社みどり商店`,
  ])('knows %j', (text) => {
    expect(isStub(text)).toBe(true);
  });

  it.each([
    'Thanks!',
    `Photos: ${LINK}`,
    `View in browser: ${LINK}\n\nYour parcel comes on Friday.`,
    'View your bill online. It is £40.',
    'I changed the web page. Is the text right?',
    `表示されない場合はこちら ${LINK}\nご予約は5月4日10時に確定しました。`,
    `View online: ${LINK}\n${'Oat milk 2 x 1.20\n'.repeat(10)}`,
  ])('keeps %j', (text) => {
    expect(isStub(text)).toBe(false);
  });
});
