import type { z } from 'zod';

import * as generated from '@/api/generated/zod.gen';

export const recordSchemas = {
  animal: generated.zAnimalData,
  photo: generated.zPhotoData,
  document: generated.zDocumentData,
  feeding: generated.zFeedingData,
  weight: generated.zWeightData,
  shed: generated.zShedData,
  healthEvent: generated.zHealthEventData,
  note: generated.zNoteData,
  task: generated.zTaskData,
  breedingPlan: generated.zBreedingPlanData,
  breedingEvent: generated.zBreedingEventData,
  clutch: generated.zClutchData,
  egg: generated.zEggData,
  enclosure: generated.zEnclosureData,
  envReading: generated.zEnvReadingData,
  inventoryItem: generated.zInventoryItemData,
  stockAdjustment: generated.zStockAdjustmentData,
  sale: generated.zSaleData,
  saleLine: generated.zSaleLineData,
  payment: generated.zPaymentData,
  refund: generated.zRefundData,
  setting: generated.zSettingData,
};

export type RecordType = keyof typeof recordSchemas;

export type RecordData<Type extends RecordType> = Required<z.infer<(typeof recordSchemas)[Type]>>;

/** A stored record. An absent value is `null`. */
export type Row<Type extends RecordType> = RecordData<Type> & { id: string; updatedAt: string };

type NullableKey<Data> = { [Key in keyof Data]: null extends Data[Key] ? Key : never }[keyof Data];

/** A record's fields, with the nullable ones optional. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordData<Type>,
  NullableKey<RecordData<Type>>
> &
  Partial<RecordData<Type>>;

export type RecordInput<Type extends RecordType> = RecordFields<Type> & { id: string };

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(recordSchemas, name);
}

export const RECORD_TYPES = Object.keys(recordSchemas).filter(isRecordType);

export function getFieldNames(type: RecordType): string[] {
  return Object.keys(recordSchemas[type].shape);
}
