import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { recordSchemas } from '@/database/record-types';

const feedingFields = recordSchemas.feeding.shape;

function createParamSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const textParam = createParamSchema(z.string().min(1));
/** A link is the same in every locale, so its decimal mark is a point. */
const numberParam = z
  .string()
  .regex(/^\d+(\.\d+)?$/)
  .transform(Number);

/** Links come from outside the app. An invalid value is ignored, and none of them writes. */
const careParamsSchema = z.object({
  id: textParam,
  animalId: textParam,
  enclosureId: textParam,
  taskId: textParam,
  food: createParamSchema(z.string().trim().min(1).pipe(feedingFields.foodLabel)),
  quantity: createParamSchema(numberParam.pipe(feedingFields.quantity.positive())),
  accepted: createParamSchema(feedingFields.accepted),
  grams: createParamSchema(numberParam.pipe(recordSchemas.weight.shape.grams)),
  kind: createParamSchema(recordSchemas.note.shape.kind),
  animalIds: createParamSchema(
    z
      .string()
      .min(1)
      .transform((ids) => ids.split(',')),
  ),
  rackName: textParam,
});

export type CareParams = z.output<typeof careParamsSchema>;

export function useCareParams(): CareParams {
  return careParamsSchema.parse(useLocalSearchParams());
}
