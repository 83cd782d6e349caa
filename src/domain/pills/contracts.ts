import { z } from 'zod';

import { endpoint } from '../shared/endpoint';

export const PILL_PHOTOS_PATH = '/api/pill-photos';

const pillSchema = z.object({
  id: z.uuid(),
  drugName: z.string(),
  strength: z.string().nullable(),
  imprint: z.string().describe('Its markings, separated by `;`.'),
  colors: z.array(z.string()),
  shape: z.string(),
  imageUrl: z.string().nullable().describe('A path on this server.'),
  caveat: z
    .enum(['similar_imprint', 'part_of_imprint', 'other_looks'])
    .nullable()
    .describe('How it falls short of what was asked for.'),
});
export type PillMatch = z.infer<typeof pillSchema>;

const looksInput = z.string().max(50).nullish();

export const searchPills = endpoint({
  method: 'POST',
  path: '/pills/search',
  summary: 'Possible matches for a pill, best first',
  access: 'signed-in',
  body: z.object({
    imprint: z
      .string('Enter the imprint.')
      .max(100)
      .describe('Empty for a pill with no markings.'),
    color: looksInput,
    shape: looksInput,
  }),
  reply: z.object({ pills: z.array(pillSchema), more: z.boolean() }),
});
