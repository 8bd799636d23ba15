import type { Answerer, Ports } from '@mailsearch/core';
import { demoReply } from '@mailsearch/testkit/demo-reply';
import { createScriptedAnswerer, type Script } from '@mailsearch/testkit/scripted-answerer';
import { locale } from '@/shared/i18n';
import { openDatabase } from './database.web';
import { secrets } from './secrets.web';
import { openSocket } from './socket.web';

/** A browser has no device model. The preview says what to script in its place. */
async function openAnswerer(): Promise<Answerer> {
  const script: Script | 'demo' = await (await fetch('/answer-script.json')).json();
  return createScriptedAnswerer(script === 'demo' ? { reply: demoReply } : script);
}

export async function openPorts(): Promise<Ports> {
  const [database, answerer] = await Promise.all([openDatabase(), openAnswerer()]);
  return {
    answerer,
    database,
    openSocket,
    secrets,
    fetch: (input, init) => fetch(input, init),
    now: () => new Date(),
    locale,
  };
}
