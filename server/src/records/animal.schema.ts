import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  longTextSchema,
  nameSchema,
} from './field.schema.js';

/** Carries its own locus and inheritance, so a keeper-defined gene needs no species table. */
const geneSchema = z
  .object({
    name: nameSchema,
    locus: nameSchema,
    inheritance: z.enum(['recessive', 'incomplete_dominant', 'dominant']),
    copyCount: z.int().min(1).max(2),
    /** Below 100 for a possible het. */
    probabilityPercent: z.number().positive().max(100),
  })
  .meta({ id: 'Gene' });

export const animalSchema = z
  .object({
    name: nameSchema,
    speciesName: labelSchema,
    taxonId: labelSchema.nullable(),
    morph: z.string().max(500).nullable(),
    sex: z.enum(['male', 'female', 'unknown']),
    hatchDate: calendarDateSchema.nullable(),
    acquiredDate: calendarDateSchema.nullable(),
    status: z.enum(['active', 'archived', 'sold', 'deceased']),
    enclosureId: idSchema.nullable(),
    sireId: idSchema.nullable(),
    damId: idSchema.nullable(),
    coverPhotoId: idSchema.nullable(),
    createdAt: instantSchema,
    scientificName: labelSchema.nullish(),
    referenceCode: z.string().max(60).nullish(),
    hatchDatePrecision: z.enum(['day', 'month', 'year']).nullish(),
    notes: longTextSchema.nullish(),
    deceasedOn: calendarDateSchema.nullish(),
    genes: z.array(geneSchema).max(40).nullish(),
  })
  .meta({ id: 'AnimalData' });

export const photoSchema = z
  .object({
    animalId: idSchema,
    remoteAssetId: idSchema.nullable(),
    takenAt: instantSchema,
    width: z.int().min(1).max(100_000),
    height: z.int().min(1).max(100_000),
    thumbnailAssetId: idSchema.nullish(),
  })
  .meta({ id: 'PhotoData' });

export const documentSchema = z
  .object({
    saleId: idSchema.nullable(),
    title: labelSchema.min(1),
    animalId: idSchema.nullish(),
    remoteAssetId: idSchema.nullish(),
    contentType: labelSchema.nullish(),
    byteCount: z.int().min(0).nullish(),
    createdAt: instantSchema.nullish(),
  })
  .refine((document) => document.saleId ?? document.animalId, 'saleId or animalId is required')
  .meta({ id: 'DocumentData' });
