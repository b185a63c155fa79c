import { z } from 'zod';
import { labelSchema, nameSchema } from './field.schema.js';

export const settingSchema = z
  .object({ key: nameSchema, value: labelSchema })
  .meta({ id: 'SettingData' });
