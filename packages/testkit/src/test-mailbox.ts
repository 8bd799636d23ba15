/** The login of the fake server and of Dovecot, unless a test chooses another. */
export const TEST_LOGIN = { userName: 'owner@example.com', password: 'k7Qx-v2Lm-z9Tp' };

export interface DatedMail {
  raw: Uint8Array;
  internalDate: Date;
}

/** A whole message. Without a date of its own, its INTERNALDATE is the time of delivery. */
export type Delivery = Uint8Array | DatedMail;

export function datedMail(mail: Delivery): DatedMail {
  return 'raw' in mail ? mail : { raw: mail, internalDate: new Date() };
}
