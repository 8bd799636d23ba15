import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { describe, expect, it } from 'vitest';

/**
 * Invented mail, one a string: `sender | subject | body`, a day apart from Monday 1 March 2027.
 * The owner is `me`. A subject with "Re:" answers the first mail.
 */
async function outcome(...mails: string[]): Promise<string> {
  const index = await openMailIndex('en-GB');
  const other = mails.map((mail) => mail.split(' | ')[0]!).find((sender) => sender !== 'me')!;
  for (const [at, mail] of [...mails.entries()].reverse()) {
    const [sender = '', subject = '', bodyText = ''] = mail.split(' | ');
    const thread = subject.startsWith('Re:') ? ['<0@test>'] : [];
    const content = mailContent({
      from: sender === 'me' ? 'me@home.example' : sender,
      to: [sender === 'me' ? other : 'me@home.example'],
      messageIdHeader: `<${at}@test>`,
      inReplyTo: thread[0] ?? null,
      references: thread,
      receivedAt: new Date(2027, 2, 1 + at, 9).toISOString(),
      subject,
      bodyText,
    });
    await index.add([content], sender === 'me' ? 'Sent' : 'INBOX');
  }
  const rows = await index.store.query<{ found: string }>(
    `SELECT substr(mail.message_id_header, 2, 1) || '>' || substr(later.message_id_header, 2, 1) ||
       coalesce((SELECT ' ' || group_concat(DISTINCT substr(first_day, 6)) FROM fact
         WHERE fact.serial = mail.serial AND fact.changed_by AND NOT quoted), '') AS found
     FROM mail JOIN mail AS later ON later.serial = mail.changed_by ORDER BY mail.received_at`,
  );
  await index.store.close();
  return rows.map(({ found }) => found).join('; ');
}

const CLINIC = 'reception@clinic.example';
const SHOP = 'orders@shop.example';
const AIR = 'noreply@air.example';
const SCHOOL = 'office@school.example';
const ANN = 'ann@post.example';
const VISIT = `${CLINIC} | Appointment confirmed | You are booked with the hygienist on Tuesday 16 March at 10:00.`;
const ORDER = `${SHOP} | Thanks for your order | Order number: A-583920\nBlue kettle £35.00\nEstimated delivery: 9 March`;
const FLIGHT = `${AIR} | Your trip to Oslo | Booking reference: QX7PLM\nOutbound: 10 April, 08:10\nReturn: 17 April, 18:40\nTotal £240.00`;
const DIARY = `${SCHOOL} | Newsletter | Dates:\n12 March: Book fair\n12 March: Swimming gala\n19 March: Spring concert\n23 March: Museum trip\n26 March: Last day of term`;
const DINNER = `${ANN} | Dinner | Dinner at ours on Friday 12 March at 7pm. Bring nothing!`;
const YOYAKU = `${CLINIC} | ご予約のお知らせ | 3月16日(火) 10:00に定期検診のご予約を承りました。`;
const OTAYORI = `${SCHOOL} | 3月の行事 | 3月9日(火) 避難訓練\n3月12日(金) 遠足\n3月17日(水) 授業参観\n3月24日(水) 修了式`;
const GOHAN = `${ANN} | ごはん | 3月12日(金)19時に駅前の焼き鳥屋を予約したよ。`;

/** `0>1 03-16`: mail 0 is changed by mail 1, and its 16 March is struck. */
type Case = [expected: string, ...mails: string[]];

// prettier-ignore
const CHANGES: Case[] = [
  ['0>1 03-16', VISIT, `${CLINIC} | Appointment rescheduled | Your appointment is now on Thursday 25 March at 14:00.`],
  ['0>1 03-16', VISIT, `${CLINIC} | About your visit | Unfortunately we need to cancel your appointment on 16 March.`],
  ['0>1 03-16', VISIT, `${CLINIC} | Your appointment | Your appointment on 16 March has been moved from 10:00 to 15:30.`],
  ['0>1 03-16', VISIT, `${CLINIC} | Updated appointment details | Was: Tue 16 March, 10:00\nNow: Wed 17 March, 09:20`],
  ['0>1 03-16', VISIT, `${CLINIC} | Sorry | The hygienist is unwell, so we can no longer see you on 16 March. We have rebooked you for 30 March at 10:00.`],
  ['0>1 03-16', VISIT, `${CLINIC} | Your appointment has been updated | Hygienist\nMonday 22 March at 11:00`],
  ['0>2 03-16; 1>2 03-16', VISIT, `${CLINIC} | Reminder | See you on 16 March at 10:00.`, `${CLINIC} | Cancellation confirmed | Your appointment has been cancelled.`],
  ['0>1 03-16; 1>2 03-18', VISIT, `${CLINIC} | Appointment moved | Your appointment has moved to 18 March at 10:00.`, `${CLINIC} | Appointment moved | Your appointment has moved to 23 March at 12:00.`],
  ['0>1 03-16', VISIT, `${CLINIC} | Appointment moved | Your appointment has moved to 18 March at 10:00.`, `${CLINIC} | Reminder | Your rescheduled appointment is on 18 March at 10:00.`],
  ['1>2 03-18', VISIT, `${CLINIC} | Appointment confirmed | Leo is booked for a brace fitting on 18 March at 16:00.`, `${CLINIC} | Appointment changed | Leo's brace fitting will now be on 24 March at 16:00.`],
  ['0>1 03-09', ORDER, `${SHOP} | Your order has shipped | Order A-583920 is on its way. Arriving 11 March.`],
  ['0>1 03-09', ORDER, `${SHOP} | An update on order A-583920 | Your kettle is taking longer than expected. Your new delivery date is 22 March.`],
  ['0>1 03-09', ORDER, `${SHOP} | Order A-583920 cancelled | The kettle is out of stock, and you have not been charged.`],
  ['0>2 03-09; 1>2 03-09', ORDER, `${SHOP} | Shipped | Order A-583920\nTracking number: 7741002938841\nArriving 9 March`, 'info@carrier.example | Parcel delayed | Your parcel (7741002938841) will now arrive on 11 March.'],
  ['0>1 04-10', FLIGHT, `${AIR} | Schedule change | Booking reference: QX7PLM\nOutbound: 10 April, 06:55\nReturn: 17 April, 18:40`],
  ['0>1 04-17', FLIGHT, `${AIR} | Your booking QX7PLM has changed | Return: 18 April, 18:40`],
  ['0>1 04-10', FLIGHT, `${AIR} | Flight cancelled | Booking QX7PLM: your flight on 10 April has been cancelled. We have moved you to 11 April at 08:10.`],
  ['0>1 04-10,04-17', FLIGHT, `${AIR} | We have cancelled your booking | Booking QX7PLM is cancelled. Your refund will arrive by 20 March.`],
  ['0>1 04-10', FLIGHT, `${AIR} | Your new itinerary | Booking reference: QX7PLM\nOutbound: 12 April, 08:10\nReturn: 17 April, 18:40`],
  ['0>1 03-19', DIARY, `${SCHOOL} | A message for parents | The spring concert has been postponed until 25 March.`],
  ['0>1 03-23', DIARY, 'j.hill@school.example | Class 4 | Sadly the museum trip on 23 March will not be going ahead.'],
  ['0>1 03-23', DIARY, `${SCHOOL} | Correction | The museum trip is on 24 March, not 23 March.`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | So sorry, can we do Saturday 13th instead? I can't make Friday 12th.`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | Let's do Sunday 14 March instead, same time.`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | We've all got flu, so I'm going to have to cancel. Sorry!`],
  ['0>1 03-12', DINNER, `${ANN} | sorry!! | Dinner's off, the oven has died.`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | Pushing it to Friday 19 March, something came up.`],
  ['0>1', DINNER, `${ANN} | Re: Dinner | Make it 8pm, I'm working late.`],
  ['0>2 03-11', `${ANN} | Catch up | How about Thursday 11 March at 1pm?`, 'me | Re: Catch up | I am away that week.', `${ANN} | Re: Catch up | No problem, see you on Tuesday 16 March at 1pm.`],
  ['0>1', `${ANN} | Getting in | The door code is 4471.`, `${ANN} | Door | I've changed the door code to 9023.`],
  ['0>1', `${ANN} | Wifi | The wifi password is otter-1984`, `${ANN} | Router | New wifi password: heron-2210`],
  ['0>1', `${ANN} | Fence | My quote for the fence is £900.`, `${ANN} | Re: Fence | I can do it for £820 if you paint it.`],
  ['0>1', `${SHOP} | Invoice 20417 | Amount due: £120.00`, `${SHOP} | Corrected invoice 20417 | Please disregard our previous email. Amount due: £102.00`],
  ['0>1', 'info@gym.example | Welcome | Your membership is £30 a month.', 'info@gym.example | Our prices | Your membership is going up from £30 to £34 a month.'],
  ['0>1 03-16', YOYAKU, `${CLINIC} | ご予約日時変更のお知らせ | 新しいご予約日時は3月23日(火) 11:00です。`],
  ['0>1 03-16', YOYAKU, `${CLINIC} | 休診のお知らせ | 3月16日(火)は都合により休診となります。ご予約はお取り直しください。`],
  ['0>1 03-16', YOYAKU, `${CLINIC} | ご予約について | 3月16日のご予約を10時から14時に変更いたしました。`],
  ['0>1 03-16', YOYAKU, `${CLINIC} | 予約キャンセル完了 | ご予約を取り消しました。`],
  ['0>1 03-12', OTAYORI, `${SCHOOL} | 遠足について | 雨の予報のため、遠足は3月19日(金)に延期します。`],
  ['0>1 03-17', OTAYORI, `${SCHOOL} | お知らせ | インフルエンザの流行により、授業参観は中止とします。`],
  ['0>1 03-17', OTAYORI, `${SCHOOL} | 【訂正】3月の行事 | 授業参観の日付に誤りがありました。\n誤：3月17日(水)\n正：3月18日(木)`],
  ['0>1 03-12', GOHAN, `${ANN} | Re: ごはん | ごめん！3月13日(土)の19時にずらしてもらったよ。`],
  ['0>1 03-12', GOHAN, `${ANN} | Re: ごはん | 子どもが熱を出したので、今回はキャンセルさせて。ごめんね。`],
  ['0>1', GOHAN, `${ANN} | Re: ごはん | やっぱり19時半にしよう！`],
  ['0>1', 'info@kanri.example | ごみ置き場 | ごみ置き場の暗証番号は1357です。', 'info@kanri.example | お知らせ | ごみ置き場の暗証番号を2468に変更しました。'],
];

// prettier-ignore
const NO_CHANGES: string[][] = [
  [VISIT, `${CLINIC} | Reminder | Your appointment is on 16 March at 10:00. If you need to cancel or have moved house, call us.`],
  [VISIT, `${CLINIC} | Appointment confirmed | You are booked on 13 April at 09:00. Appointments cancelled with less than a day's notice are charged.`],
  [VISIT, `${CLINIC} | Appointment confirmed | Your new appointment is on 13 April at 09:00.`],
  [VISIT, `${CLINIC} | Our opening hours have changed | From 5 April we open at 8am.`],
  [VISIT, `${CLINIC} | Changes to our cancellation policy | From 1 April, missed appointments cost £20.`],
  [VISIT, `${CLINIC} | Appointment cancelled | Leo's appointment on 18 March at 16:00 has been cancelled.`],
  [VISIT, `${CLINIC} | Building work | Your appointment on 16 March has not been cancelled.`],
  [VISIT, 'me | Re: Appointment confirmed | Could my appointment be moved to 18 March?'],
  [VISIT, 'reception@vet.example | Appointment cancelled | Your appointment on 16 March at 10:00 is cancelled.'],
  [ORDER, `${SHOP} | Your order has shipped | Order A-583920 is on its way. Arriving 9 March. Deliveries may be delayed by snow.`],
  [ORDER, `${SHOP} | Order B-104477 delayed | Your lamp will now arrive on 15 March.`],
  [ORDER, `${SHOP} | Your password was changed | If this was not you, tell us by 10 March.`],
  [FLIGHT, `${AIR} | Your trip to Rome | Booking reference: ZT4KKA\nOutbound: 10 May, 08:10\nTotal £180.00`],
  [FLIGHT, `${AIR} | Flight cancelled | Booking ZT4KKA: your flight on 10 April has been cancelled.`],
  [FLIGHT, `${AIR} | Check in for Oslo | Booking QX7PLM. Check-in is now open for 10 April, 08:10. Bags can be changed until 9 April.`],
  [FLIGHT, `${AIR} | Balance due | Booking QX7PLM: please pay £120.00 by 20 March. Free cancellation until 1 April.`],
  [DIARY, `${SCHOOL} | Chess | Chess club on 19 March is cancelled.`],
  [DIARY, `${SCHOOL} | Concert | The spring concert on 19 March is going ahead as planned.`],
  [DINNER, 'me | Re: Dinner | Lovely. I have moved my yoga class so that I can come.'],
  [DINNER, `${ANN} | Re: Dinner | Also, are you free for a walk on Sunday 21 March?`],
  [DINNER, `${ANN} | Re: Dinner | Tom is off to Spain on 20 March, so it is a send-off too.`],
  [DINNER, `${ANN} | Car | The garage has moved my service to 15 March.`],
  [`${SHOP} | Your bill | Amount due: £41.20 by 15 March. Account number 5520017`, `${SHOP} | Your bill | Your new balance is £44.90, due by 15 April. Account number 5520017`],
  [`${SHOP} | Your bill | Amount due: £41.20`, `${SHOP} | Prices are changing | A typical bill is going up to £48.00.`],
  [`${SHOP} | Sign in | Your verification code is 118230.`, `${SHOP} | Sign in | Your new verification code is 902114.`],
  [YOYAKU, `${CLINIC} | ご予約前日のお知らせ | 3月16日(火) 10:00にお待ちしております。変更・キャンセルの場合はお電話ください。`],
  [YOYAKU, `${CLINIC} | ご予約のお知らせ | 4月13日(火) 10:00のご予約を承りました。キャンセルは前日までにお願いします。`],
  [YOYAKU, `${CLINIC} | 診療時間変更のお知らせ | 4月1日より診療時間を変更いたします。`],
  [OTAYORI, `${SCHOOL} | 遠足の持ち物 | 遠足は3月12日(金)です。雨天の場合は3月19日(金)に延期します。`],
  [OTAYORI, `${SCHOOL} | 授業参観について | 授業参観の日程に変更はありません。`],
  [GOHAN, `${ANN} | Re: ごはん | 10分くらい遅れるかも。先に始めてて！`],
  [`${SHOP} | 2月分ご請求 | ご請求金額 5,400円\n口座振替日 3月26日`, `${SHOP} | 3月分ご請求 | ご請求金額 6,100円\n口座振替日 4月26日`],
];

describe('a later mail', () => {
  it.each(
    CHANGES.map(([expected, ...mails]) => [mails[mails.length - 1], expected, mails] as const),
  )('changes: %s', async (_last, expected, mails) =>
    expect(await outcome(...mails)).toBe(expected),
  );

  it.each(NO_CHANGES.map((mails) => [mails[mails.length - 1], mails] as const))(
    'changes nothing: %s',
    async (_last, mails) => expect(await outcome(...mails)).toBe(''),
  );
});
