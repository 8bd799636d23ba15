// Apart from the client, which is made at start-up: building a schema loads all of zod.
import { z } from 'zod';

export const serverReply = z.object({
  answer: z.string().nullable(),
  sourceIds: z.array(z.union([z.string(), z.number()])).nullish(),
});
export type ServerReply = z.infer<typeof serverReply>;
