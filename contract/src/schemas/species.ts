import { z } from 'zod';
import { SPECIES_GROUPS } from '../choices';
import { idSchema, textSchema } from './common';
import { speciesLabelSchema } from './posts';

const nameSchema = (subject: string): z.ZodString =>
  textSchema({ subject, min: 1, max: 100 })
    .overwrite((name) =>
      name
        .replace(/\p{Cf}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize(),
    )
    .refine((name) => /\p{L}/u.test(name), `${subject} needs some letters.`);

export const newSpeciesSchema = z.object({
  commonName: nameSchema('A common name'),
  scientificName: nameSchema('A scientific name'),
  group: z.enum(SPECIES_GROUPS),
  sensitive: z.boolean().default(false),
});
export type NewSpecies = z.input<typeof newSpeciesSchema>;

export const lastSightingSchema = z.object({ seenOn: z.iso.date().nullable() });
export type LastSighting = z.infer<typeof lastSightingSchema>;

const firstSightingSchema = speciesLabelSchema.extend({
  firstSeenOn: z.iso.date(),
  postId: idSchema,
});
export type FirstSighting = z.infer<typeof firstSightingSchema>;

export const yearListSchema = z.object({
  species: z.array(firstSightingSchema).describe('By group, and then by first day.'),
  years: z.array(z.int()).describe('The years that have a list, the latest first.'),
});
export type YearList = z.infer<typeof yearListSchema>;
