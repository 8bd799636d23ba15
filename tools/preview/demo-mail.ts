// All of this mail, and everyone in it, is invented.
import { composeMail, type MailDraft } from '@mailsearch/testkit/compose-mail';
import type { DatedMail } from '@mailsearch/testkit/test-mailbox';

export const DEMO_ADDRESS = 'demo@example.com';

const DAY_MS = 24 * 60 * 60 * 1000;
const MONTHS_OF_BILLS = 24;

/** Writes a message that is sent at `sent`. `serial` tells repeats of it apart. */
type Template = (sent: Date, serial: number) => MailDraft;

const after = (date: Date, days: number): Date => new Date(date.getTime() + days * DAY_MS);
const english = (date: Date): string =>
  date.toLocaleDateString('en-US', { weekday: 'long', month: 'long', day: 'numeric' });
const japanese = (date: Date): string => `${date.getMonth() + 1}月${date.getDate()}日`;

const RECENT: Template[] = [
  (sent) => ({
    from: 'Harbour Lane Parking <office@parking.example.com>',
    subject: 'Renewal of your parking contract',
    text: `Your contract for bay 27 at Harbour Lane renews on ${english(after(sent, 24))}.\nThe parking fee is $135 a month from then on.\nPlease sign the attached copy and leave it at the gatehouse.`,
    attachments: [{ name: 'parking-renewal.pdf', type: 'application/pdf' }],
  }),
  (sent) => ({
    from: 'Birchwood Vets <desk@vets.example.com>',
    subject: "Pepper's vaccination",
    text: `Pepper is booked for her vaccination on ${english(after(sent, 7))} at 4:15 pm, in room 2.\nThe visit costs $68. Please bring her record card.`,
  }),
  (sent) => ({
    from: 'つばめ保育園 <info@tsubame.example.jp>',
    subject: '親子遠足のお知らせ',
    text: `保護者の皆さま\n\n親子遠足は${japanese(after(sent, 8))} 9:30に、みなと水族館の正面入口に集合です。\n参加費は1,800円です。お弁当と水筒をお持ちください。`,
    attachments: [{ name: '遠足のしおり.pdf', type: 'application/pdf' }],
  }),
  (sent) => ({
    from: 'Coastline Rail <tickets@rail.example.com>',
    subject: 'Your tickets to Port Ellery',
    html: `<h1>Have a good trip</h1><table><tr><td>Departure</td><td>${english(after(sent, 11))}, 8:42 am, platform 4</td></tr><tr><td>Seats</td><td>Car 6, 12A and 12B</td></tr><tr><td>Total</td><td>$94.00</td></tr></table>`,
    attachments: [{ name: 'tickets.pdf', type: 'application/pdf' }],
  }),
  (sent) => ({
    from: 'ひばりハイツ管理組合 <kanri@hibari.example.jp>',
    subject: '消防設備点検のご案内',
    text: `消防設備点検を${japanese(after(sent, 4))} 13:00から行います。\n室内に入りますので、ご在宅をお願いします。`,
  }),
  (sent) => ({
    from: 'Riverside Choir <hello@choir.example.com>',
    subject: 'Rehearsal moves to the library hall',
    text: `Our next rehearsal is on ${english(after(sent, 1))} at 7 pm, in the library hall.\nThe side door's code is 4417.`,
  }),
];

const MONTHLY: Template[] = [
  (sent, serial) => ({
    from: 'Northlight Power <bills@power.example.com>',
    subject: 'Your electricity bill is ready',
    text: `You used ${210 + serial * 7} kWh. The amount due is $${61 + serial * 2}.40.\nWe will collect it on ${english(after(sent, 14))}.`,
    attachments: [{ name: `statement-${1000 + serial}.pdf`, type: 'application/pdf' }],
  }),
  (sent, serial) => ({
    from: 'あおば水道 <ryokin@aoba.example.jp>',
    subject: '水道料金のお知らせ',
    text: `今回の水道料金は${(3200 + serial * 45).toLocaleString('ja')}円です。\n${japanese(after(sent, 10))}に口座から引き落とします。`,
  }),
];

const ARRIVING: Template[] = [
  (sent, serial) => ({
    from: 'Swift Parcel <track@parcel.example.com>',
    subject: `Parcel ${7001 + serial} is on its way`,
    text: `Parcel ${7001 + serial} arrives on ${english(after(sent, 2))}, between 2 pm and 4 pm.`,
  }),
  (sent, serial) => ({
    from: 'みどり図書館 <yoyaku@midori.example.jp>',
    subject: `予約の本が届きました（予約番号${301 + serial}）`,
    text: `${japanese(after(sent, 7))}までに、1階のカウンターでお受け取りください。`,
  }),
];

function write(template: Template, sent: Date, serial: number): DatedMail {
  const draft = { ...template(sent, serial), to: DEMO_ADDRESS, date: sent };
  return { raw: composeMail(draft), internalDate: sent };
}

/** Two years of bills and the last few days' mail, oldest first. */
export function backlog(now: Date): DatedMail[] {
  const bills = Array.from({ length: MONTHS_OF_BILLS }, (_, month) =>
    MONTHLY.map((bill) => write(bill, after(now, (month - MONTHS_OF_BILLS) * 30 + 20), month)),
  );
  const recent = RECENT.map((mail, index) => write(mail, after(now, index - RECENT.length + 1), 0));
  return [...bills.flat(), ...recent];
}

export function arrival(serial: number, now: Date): DatedMail {
  return write(ARRIVING[serial % ARRIVING.length] as Template, now, serial);
}
