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
         WHERE fact.serial = mail.serial AND fact.changed_by != mail.serial AND NOT quoted), '') AS found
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
const HOTELS = 'stay@hotels.example';
const COACH = 'coach.dan@post.example';
const TABLES = 'book@table.example';
const HOTEL = `${HOTELS} | Your reservation at Harbour View | Confirmation number: 88412907\nCheck-in: Friday, April 9, 2027\nCheck-out: Sunday, April 11, 2027\nTotal: $412.00\nFree cancellation until April 7.`;
const GAMES = `${COACH} | U10 schedule | Sat 6 March 9:00 v Rovers\nSat 13 March 10:30 v United\nSat 20 March 9:00 v City\nSat 27 March 11:00 v Town`;
const TABLE = `${TABLES} | Table booked at Luca | Party of 4, Saturday 13 March at 7:30pm.`;
const GIG =
  'tickets@gigs.example | Your tickets: The Larks | Order 55012983\nThe Larks, Town Hall\nFri 23 April 2027, 8pm\nTotal £64.00';
const REPAIR = 'joe@plumb.example | Boiler | I can come Thursday 11 March at 9am to do the boiler.';
const KOJI =
  'info@hikari.example | 工事日確定のお知らせ | 開通工事の日程が決まりました。\n工事日：3月15日(月) 午前';
const YADO =
  'info@yado.example | 予約完了 | 予約番号：RY204811\nチェックイン：2027年4月10日(土)\nチェックアウト：2027年4月11日(日)\n料金：32,000円';
const RESSUN =
  'sensei@post.example | 3月のレッスン | 3月のレッスンは10日(水)、17日(水)、24日(水)の16時からです。';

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
  ['0>1 03-11', REPAIR, "joe@plumb.example | Re: Boiler | It will be 7 May now."],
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
  ['0>1 04-09,04-11,04-07', HOTEL, `${HOTELS} | Reservation canceled | We've canceled your stay at Harbour View. Confirmation number: 88412907\nCheck-in: Friday, April 9, 2027\nCheck-out: Sunday, April 11, 2027`],
  ['0>1 04-09,04-11', HOTEL, `${HOTELS} | Your dates have been updated | Confirmation number: 88412907\nCheck-in: Friday, April 16, 2027\nCheck-out: Sunday, April 18, 2027\nTotal: $430.00`],
  ['0>1 04-11', HOTEL, `${HOTELS} | Your reservation at Harbour View | We've added the extra night you asked for.\nConfirmation number: 88412907\nCheck-in: Friday, April 9, 2027\nCheck-out: Monday, April 12, 2027\nTotal: $618.00`],
  ['0>1 03-13', GAMES, `${COACH} | United game | United have asked to switch, so we play them Sunday 14 March at 10:30 rather than Saturday 13 March.`],
  ['0>1 03-20', GAMES, `${COACH} | Re: U10 schedule | Kick-off on 20 March is now 11:15.`],
  ['0>1 03-13', TABLE, `${TABLES} | Your booking at Luca has been modified | Party of 6, Saturday 13 March at 8:15pm.`],
  ['0>1 03-13', TABLE, `${TABLES} | Sorry to see you go | You've canceled your table at Luca on March 13.`],
  ['0>1 04-23', GIG, 'tickets@gigs.example | Important information about The Larks | The show originally scheduled for 23 April will now take place on 2 July 2027. Your tickets remain valid.'],
  ['0>1 04-23', GIG, 'tickets@gigs.example | Event update: The Larks | We regret that this event has been postponed. A new date will be announced.'],
  ['0>1', GIG, 'tickets@gigs.example | Venue change: The Larks | The concert on 23 April has moved to the Corn Exchange.'],
  ['0>1 03-11', REPAIR, "joe@plumb.example | Re: Boiler | Part hasn't come in. Won't be able to do Thursday, will be with you Monday 15th at 9."],
  ['0>1 03-11', REPAIR, "joe@plumb.example | running behind | Sorry, going to have to bump the boiler job to Friday 12 March."],
  ['0>1 03-11', REPAIR, "me | Re: Boiler | Thursday's no good I'm afraid. Any chance of the week after?", "joe@plumb.example | Re: Boiler | No worries, 18 March at 9am then."],
  ['0>1 03-16', VISIT, `${CLINIC} | Your appointment | Your appointment with the hygienist has been re-scheduled for 23/03/2027 at 10:00.`],
  ['0>1 03-16', VISIT, `${CLINIC} | Appointment confirmed | You are booked with the hygienist on Friday 19 March at 12:00. This is in place of your appointment on 16 March.`],
  ['0>1 03-16', VISIT, `${CLINIC} | We need to reschedule | The hygienist is unavailable on 16 March. Please call to choose a new time.`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | Argh, I meant Saturday 13th!`],
  ['0>1 03-09', ORDER, `${SHOP} | Good news | Order A-583920 is arriving early, on 5 March.`],
  ['0>1', `${ANN} | Address | We're at 14 Elm Road, Derby.`, `${ANN} | We've moved | Our new address is 3 Kiln Lane, Belper.`],
  ['0>1', `${ANN} | Number | My mobile is 07700 900123.`, `${ANN} | New phone | My new number is 07700 900456.`],
  ['0>1 03-15', KOJI, 'info@hikari.example | 工事日変更のご連絡 | ご依頼により、工事日を下記のとおり承りました。\n工事日：3月22日(月) 午後'],
  ['0>1 04-10,04-11', YADO, 'info@yado.example | 予約取消のお知らせ | 以下の予約は取り消されました。\n予約番号：RY204811\nチェックイン：2027年4月10日(土)'],
  ['0>1 04-10,04-11', YADO, 'info@yado.example | 予約変更完了 | 予約番号：RY204811\nチェックイン：2027年4月17日(土)\nチェックアウト：2027年4月18日(日)'],
  ['0>1 03-17', RESSUN, 'sensei@post.example | Re: 3月のレッスン | 申し訳ありません、3月17日はお休みとさせてください。振替は3月31日です。'],
  ['0>1 03-17', RESSUN, 'sensei@post.example | 来週の件 | 3月17日のレッスンですが、都合がつかなくなったため3月18日(木)にお願いできますでしょうか。'],
  ['0>1 03-12', GOHAN, `${ANN} | Re: ごはん | お店の都合で3月19日(金)になりました！時間は同じです。`],
  ['0>1 03-12', GOHAN, `${ANN} | Re: ごはん | ごめん、行けなくなっちゃった。また今度にしよう。`],
  ['0>1 03-12', OTAYORI, `${SCHOOL} | 遠足延期のお知らせ | 天候不良が予想されるため、12日の遠足を延期いたします。新しい日程は後日お知らせします。`],
  // An excuse, and then another day, hour or sum.
  ['0>1 03-16', VISIT, `${CLINIC} | Apologies | The hygienist is on a course, so we've put you down for Thursday 25 March at 14:30.`],
  ['0>1 03-11', REPAIR, 'joe@plumb.example | Re: Boiler | Ugh, something has come up. Monday 15 March ok?'],
  ['0>1', DINNER, `${ANN} | Re: Dinner | We have a clash. Shall we say 8pm on the same day?`],
  ['0>1', `${SCHOOL} | Zoo trip | The zoo trip costs £18.`, `${SCHOOL} | Zoo trip - apologies | The cost of the zoo trip is £14, not £18.`],
  ['0>1 03-12', GOHAN, `${ANN} | Re: ごはん | ごめん、金曜日仕事入っちゃった。14日(日)でもいい？`],
  ['0>1 03-12', GOHAN, `${ANN} | Re: ごはん | 金曜は雨っぽいから、13日(土)にしない？`],
  ['0>1 03-16', VISIT, `${CLINIC} | Change of appointment time | We have booked you in with the hygienist for 1 April at 10:10.`],
  ['0>1', GOHAN, `${ANN} | Re: ごはん | さっきの時間、勘違いしてた。18時からです。`],
  ['0>1 03-11', REPAIR, "joe@plumb.example | Re: Boiler | The part is on a boat. So it's Thursday 18 March."],
  ['0>1', GOHAN, `${ANN} | Re: ごはん | 間違えた！20時だった。`],
  // No word of change, but the same matter.
  ['0>1', `${ANN} | Tax | Your tax to pay is £1,240.`, `${ANN} | Re: Tax | I have added your pension. The tax to pay is £885.`],
  ['0>1 03-21', `${ANN} | 墓参り | 3月21日(日)に墓参りに行こう。`, `${ANN} | Re: 墓参り | 墓参りは22日(月)にする。`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | The oven is broken, so dinner is on Friday 19 March at 7pm.`],
  ['0>1 03-06', `${SHOP} | Your slot | Order 88120455\nSaturday 6 March, 9:00`, `${SHOP} | Your slot | Order 88120455\nSunday 7 March, 18:00`],
  ['0>1 04-09', `${AIR} | ご予約内容 | 予約番号：482913\n4月9日(金) 羽田 8:00発`, `${AIR} | お知らせ | 予約番号：482913\n4月9日(金) 羽田 8:35発となります。`],
  ['0>1', `${SCHOOL} | Getting in | The front door code is 5512.`, `${SCHOOL} | Monday | From Monday the front door code will be 8067.`],
  ['0>1', 'info@gym.example | Welcome | Your plan is $39 per month.', 'info@gym.example | Membership | Starting May 1, your plan will be $44 per month.'],
  ['0>1', 'info@juku.example | ご案内 | 月謝は8,800円です。', 'info@juku.example | 新年度について | 4月より月謝を9,900円とさせていただきます。'],
  ['0>1 04-23', GIG, "tickets@gigs.example | Your ticket exchange | We've exchanged your tickets for The Larks.\nOrder 55019911\nThe Larks, Sat 24 April 2027, 8pm"],
  ['0>1 03-09', ORDER, `${SHOP} | Your refund | We've issued a refund of £35.00 for order A-583920.`],
  ['0>1 03-12', DINNER, `${ANN} | Re: Dinner | Only three of us are left, so let's skip this one.`],
  // No phrase of change: the old day, regret, a reason or money back add up.
  ['0>1 03-16', VISIT, `${CLINIC} | Following our chat | That's you sorted for Wednesday 24 March at 2pm with the hygienist, and I've freed up the 16th.`],
  ['0>1 03-13', TABLE, `${TABLES} | Maybe next time | We've let Luca know that you won't be joining them on Saturday 13 March. There's no charge.`],
  ['0>1 04-23', GIG, 'tickets@gigs.example | The Larks | The promoter has pulled this show. You will see £64.00 back on your card in a week.'],
  ['0>1 03-19', DIARY, `${SCHOOL} | Hall floor | The hall is flooded, so the spring concert takes place on 25 March.`],
  ['0>1 03-16', YOYAKU, `${CLINIC} | 先ほどの件 | お電話ありがとうございました。16日の分は3月19日(金) 18:00でお取りしております。`],
  ['0>1 03-12', GOHAN, `${ANN} | ごめん！ | 12日なんだけど、下の子の面談が入ってしまって。また誘わせて。`],
  // Another day for the same reference, labelled or not.
  ['0>1 03-09', ORDER, `${SHOP} | Order A-583920 | Our van broke down and we're catching up. Expect us on Thursday 18 March.`],
  ['0>1 03-12', `${SHOP} | ご注文確認(D8820193) | 洗濯機\nお届け:3月12日(金)`, `${SHOP} | 配送について(D8820193) | 大雪で物流が止まっております。3月17日(水)にお届けいたします。`],
  ['0>1', 'info@cottage.example | Arrival | Your key safe code is 7719.', 'info@cottage.example | One more thing | We have a bigger key safe. The code is 2054.'],
  // A rate that holds from some day, and a bill that names the one before it.
  ['0>1', 'info@bank.example | Your mortgage | Your monthly payment is £912.44.', 'info@bank.example | Base rate | From 1 April you will pay £874.10 a month on your mortgage.'],
  ['0>1', 'info@ginko.example | 住宅ローン | 毎月のご返済額は78,200円です。', 'info@ginko.example | 金利について | 7月以降、毎月のご返済額は80,950円です。'],
  ['0>1', `${SHOP} | Your water bill | Amount due: £212.80`, `${SHOP} | We misread your meter | The bill we sent on 1 March was too high. You owe £96.15 for water.`],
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
  [HOTEL, `${HOTELS} | Your stay is coming up | Confirmation number: 88412907. Check-in: April 9 from 3 PM. Plans changed? Modify or cancel online.`],
  [HOTEL, `${HOTELS} | Your reservation at Pine Lodge | Confirmation number: 77120045\nCheck-in: May 7, 2027\nThis booking is non-refundable and cannot be cancelled or changed.`],
  [HOTEL, `${HOTELS} | We've updated our terms | Our terms have changed and apply to reservations from April 1.`],
  [HOTEL, `${HOTELS} | Payment received | Confirmation number: 88412907. Your deposit will be refunded after check-out.`],
  [GAMES, `${COACH} | Training | Training has moved to Wednesday 10 March this week.`],
  [GAMES, `${COACH} | Re: U10 schedule | We have also added a friendly on 3 April at 10:00.`],
  [TABLE, `${TABLES} | Table booked at Saffron | Party of 2, Saturday 13 March at 12:30pm.`],
  [GIG, 'tickets@gigs.example | Event cancelled: Comedy Night | Comedy Night on 30 April is cancelled. Tickets will be refunded.'],
  [GIG, 'tickets@gigs.example | Your tickets are now available | Order 55012983. Doors open at 7pm on 23 April.'],
  [REPAIR, "me | Re: Boiler | Great. I've changed my shift so I'll be in."],
  [REPAIR, "joe@plumb.example | Re: Boiler | Another customer cancelled so I have all morning. See you then."],
  [VISIT, `${CLINIC} | We have moved to online forms | Please fill in your form by 14 March, before your appointment.`],
  [VISIT, `${CLINIC} | Cancellation list | A slot has opened on 9 March after a cancellation. Reply to take it.`],
  [ORDER, `${SHOP} | Your order is on its way | Order A-583920 has shipped. Return it by 8 April to be refunded.`],
  [ORDER, `${SHOP} | Order A-583920: payment method updated | We have changed the card on your order.`],
  [DINNER, `${ANN} | Re: Dinner | Bob's flight was delayed yesterday but he'll be there.`],
  [YADO, 'info@yado.example | ご宿泊のご案内 | 予約番号：RY204811\n4月10日のお越しをお待ちしております。\nキャンセル料は3日前から発生します。ご予約の変更はマイページから。'],
  [KOJI, 'info@hikari.example | 料金改定のお知らせ | 4月1日より月額料金を改定いたします。'],
  [OTAYORI, `${SCHOOL} | 部活動について | 3月12日(金)の部活動は中止します。`],
  [RESSUN, 'sensei@post.example | 発表会 | 発表会は5月9日(日)になりました。'],
  [VISIT, `${CLINIC} | Appointment confirmed | Sorry for the wait. You are booked with the hygienist on 30 March at 10:00.`],
  [VISIT, `${CLINIC} | Your visit | Leo is booked on 25 March at 14:30. To reschedule, call us. Missed or cancelled visits cost £50.`],
  [DINNER, "me | Re: Dinner | Sorry, I'll have to leave by 11pm."],
  [DINNER, `${ANN} | Re: Dinner | Unfortunately Dave is missing it, he's in Leeds until 15 March.`],
  [DINNER, `${ANN} | Re: Dinner | The taxi home is on Saturday 13 March at 1am.`],
  [`${ANN} | Catch up | How about Thursday 11 March at 1pm?`, 'me | Re: Catch up | Thursday works, see you at 1pm.'],
  [FLIGHT, `${AIR} | Get ready to fly | Booking QX7PLM\nBag drop closes on 10 April at 07:25.`],
  [`${ANN} | Roof | The roof comes to £2,400.`, `${ANN} | Re: Roof | The gutters would be another £2,100.`],
  [`${SCHOOL} | Getting in | The front door code is 5512.`, `${SCHOOL} | Bikes | The shed door code is 8067.`],
  ['info@gym.example | Welcome | Your plan is $39 per month.', 'info@gym.example | Lockers | Starting May 1, a locker will be $5 per month.'],
  [GOHAN, `${ANN} | Re: ごはん | 残念ながら佐藤さんは欠席です。二次会は21時から。`],
  [GOHAN, `${ANN} | Re: ごはん | そのあと21時から映画にしよう。`],
  [`${SHOP} | 2月のガス料金 | ガス料金は5,400円です。振替日は3月10日です。`, `${SHOP} | 3月のガス料金 | ガス料金は5,900円です。振替日は4月12日です。`],
  [`${SCHOOL} | Year 4 assembly | The assembly is on 18 March at 9:15.`, `${SCHOOL} | Year 2 assembly moved | The assembly has moved to 26 March at 9:15.`],
  [`${ANN} | Quote | The bathroom is £6,200.`, `${ANN} | Re: Quote | Sorry, forgot to say the deposit is £3,500.`],
  [GOHAN, 'me | Re: ごはん | 了解。3月13日(土)の15時に帰るね。'],
  [`${SHOP} | Your bill | £64 will be charged on 10 March.`, `${SHOP} | Account update | Your card was changed. Your next bill is on 10 April.`],
  [YADO, 'info@yado.example | お支払いのお願い | 予約番号：RY204811\n期限を過ぎるとキャンセルとなります。'],
  [VISIT, `${CLINIC} | Snow | We may have to cancel on 16 March.`],
  // It names the day, but undoes something else or nothing.
  [VISIT, `${CLINIC} | Before your visit | Please don't eat for two hours before you see the hygienist on the 16th.`],
  [GIG, 'tickets@gigs.example | The Larks: what to know | No large bags are allowed on 23 April, and the car park is closed.'],
  [DINNER, `${ANN} | Re: Dinner | Sadly Tom can't come on the 12th, so there's a spare bed.`],
  [YOYAKU, `${CLINIC} | 検診当日のご注意 | 16日は麻酔をするため、お車は運転できません。`],
  // What comes before a plan or after it.
  [DINNER, `${ANN} | Pudding | I need help with the dinner, so come shopping on Thursday 11 March.`],
  [VISIT, `${CLINIC} | Your follow-up | After your visit on the 16th, the hygienist will see you on 30 March at 10:00.`],
  [`${SHOP} | Your order | Order A-583920\nArriving 9-12 March`, `${SHOP} | On its way | Order A-583920 arrives on 11 March.`],
  // Next month's notice.
  ['info@club.example | March dues | Your monthly fee is £42.', 'info@club.example | April dues | Your monthly fee is £47.'],
  // Another rate, and the refund of one item.
  ['info@bank.example | Your mortgage | Your monthly payment is £912.44.', 'info@bank.example | Your car loan | From 1 April you will pay £274.10 a month on your car loan.'],
  [`${SHOP} | Thank you | Red dress £69.00\nRed shoes £35.00\nTotal £104.00`, `${SHOP} | Your return | We have refunded £35.00 for the red shoes.`],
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
