import type { Command } from './commands';
import type { Connection } from './connection';
import type { Refusals } from './refusal';

/** Waits for the greeting, and sends `login` only to a server that wants a password. */
export async function logIn(
  connection: Connection,
  login: Command,
  refusals: Refusals,
): Promise<void> {
  const greeting = await connection.greeting;
  if (greeting.result === 'PREAUTH') return;
  refusals.checkGreeting(greeting);

  // Some servers give the reason for a refusal on a line of its own, before it.
  let alert = '';
  const status = await connection.run(login, (response) => {
    if (response.kind === 'status' && response.code === 'ALERT') alert = response.text;
    return false;
  });
  refusals.check('login', { ...status, text: `${status.text} ${alert}` });
}
