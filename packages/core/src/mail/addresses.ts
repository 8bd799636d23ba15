import { addressParser } from 'postal-mime';
import { memoize } from '../text/memoize';
import { toLine } from './stored-text';

const ADDRESS = /[\w+-]+(?:\.[\w+-]+)*@[\w-]+(?:\.[\w-]+)*/.source;
const NAME = /[\w.'-]+(?: [\w.'-]+)*/.source;
/** `ann@example.com` or `Ann Lee <ann@example.com>`: already in the form that is stored. */
const PLAIN_MAILBOX = new RegExp(`^(?:${ADDRESS}|${NAME} <${ADDRESS}>)$`);

/** The same senders write again and again. */
const parseAddresses = memoize(
  (field) =>
    addressParser(field, { flatten: true })
      .map(({ name, address }) =>
        toLine(name && address ? `${name} <${address}>` : address || name),
      )
      .filter(Boolean),
  5000,
);

/** Each mailbox of a From or To field, as `Name <address>` or whichever of the two it has. */
export function readAddresses(field: string): readonly string[] {
  // Without a JIT the full grammar takes half the time of a whole message, and few need it.
  const entries = field.split(',').map((entry) => entry.trim());
  return entries.every((entry) => PLAIN_MAILBOX.test(entry)) ? entries : parseAddresses(field);
}
