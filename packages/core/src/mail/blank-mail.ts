import type { MailContent } from '../model';

/** A mail that says nothing, for those that are made from less than a whole message. */
export const BLANK_MAIL: MailContent = {
  messageIdHeader: null,
  from: { name: '', address: '' },
  to: [],
  cc: [],
  inReplyTo: null,
  references: [],
  bulkHeaders: {},
  subject: '',
  receivedAt: new Date(0).toISOString(),
  sentOffset: null,
  bodyText: '',
  truncated: false,
  textCut: false,
  locked: null,
  invitation: null,
  attachmentNames: [],
};
