import { z } from 'zod';

const countRangeSchema = z
  .enum([
    '0',
    '1-3',
    '4-10',
    '11-30',
    '31-100',
    '101-1000',
    '1001-10000',
    '10001-100000',
    '100001+',
  ])
  .meta({ id: 'CountRange' });

export const speciesGroupSchema = z
  .enum([
    'bird',
    'caecilian',
    'centipede',
    'crocodilian',
    'fish',
    'frog',
    'isopod',
    'lizard',
    'mammal',
    'mantis',
    'millipede',
    'other',
    'other_invertebrate',
    'salamander',
    'scorpion',
    'snake',
    'stick_insect',
    'tarantula',
    'tuatara',
    'turtle',
  ])
  .meta({ id: 'SpeciesGroup' });

const recordCountSchema = z.int().min(0).max(100_000_000);

const qualitySchema = z
  .strictObject({
    appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
    platform: z.enum(['ios', 'android', 'other']),
    layout: z.enum(['automatic', 'tab', 'split', 'bubble']),
    pendingRecordCount: recordCountSchema,
    rejectedRecordCount: recordCountSchema,
    animalCountRange: countRangeSchema,
    recordCountRange: countRangeSchema,
  })
  .meta({ id: 'QualityInsight' });

const trendSchema = z
  .strictObject({
    species: z
      .union([z.string().regex(/^(ncbi:\d{1,8}|local:[a-z-]{1,60})$/), speciesGroupSchema])
      .describe('A catalogue `taxonId` or a species group; `other` for a free-text species.'),
    animalCountRange: countRangeSchema,
    feedingIntervalDaysRange: z.enum(['0-1', '2-4', '5-9', '10-16', '17-30', '31+']).nullable(),
    refusalPercentRange: z.enum(['0', '1-10', '11-25', '26-50', '51-100']).nullable(),
    shedCountRange: countRangeSchema,
  })
  .meta({ id: 'TrendInsight' });

export const insightsRequestSchema = z
  .strictObject({
    quality: qualitySchema.optional(),
    trends: z.array(trendSchema).max(200).optional(),
  })
  .refine((insights) => insights.quality ?? insights.trends, 'quality or trends is required')
  .meta({ id: 'InsightsRequest' });
export type InsightsRequest = z.infer<typeof insightsRequestSchema>;
