import { z } from 'zod';

export const taxaQuerySchema = z.object({ q: z.string().max(120) });
export type TaxaQuery = z.infer<typeof taxaQuerySchema>;

export const taxonSchema = z
  .object({
    taxonId: z.string(),
    speciesName: z.string().describe('The English name, or the scientific name without one.'),
    scientificName: z.string(),
  })
  .meta({ id: 'Taxon' });
export type Taxon = z.infer<typeof taxonSchema>;
