import { z } from 'zod';

const importRequest = z.object({
  host: z.string().min(1),
  port: z.coerce.number().int().min(1).max(65_535),
  user: z.string().min(1),
  password: z.string(),
  folders: z.array(z.string()).default(['INBOX']),
  caFile: z.string().nullish(),
});

const askRequest = z.object({
  ask: z.string(),
  now: z.string().pipe(z.coerce.date()).optional(),
  reply: z.string().nullish(),
});

const REQUESTS = {
  add: z.object({ add: z.string() }),
  import: z.object({ import: importRequest }),
  ask: askRequest,
  open: z.object({ open: z.string() }),
};

export type ImportRequest = z.infer<typeof importRequest>;
export type AskRequest = z.infer<typeof askRequest>;
export type Request = z.infer<(typeof REQUESTS)[keyof typeof REQUESTS]>;

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    // Node's own message quotes the line, which may hold a password.
    throw new Error('The request is not valid JSON');
  }
}

export function parseRequest(line: string): Request {
  const json = parseJson(line);
  const [, schema] = Object.entries(REQUESTS).find(([name]) => name in Object(json)) ?? [];
  if (!schema) throw new Error(`A request needs one of: ${Object.keys(REQUESTS).join(', ')}`);
  const request = schema.safeParse(json);
  if (!request.success) throw new Error(z.prettifyError(request.error));
  return request.data;
}
