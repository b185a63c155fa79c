import type { Href } from 'expo-router';
import { t } from 'i18next';

import { MISSING_FILE_REASON } from '@/sync/media-queue';
import type { Rejection } from '@/sync/rejections';

/** The server's reason starts with the path of the field, as in `data.hatchDate: Invalid date`. */
const FIELD_NAME_PATTERN = /^data\.(\w+?)(?:Id)?\b/;

export function describeRejection({ kind, reason }: Rejection): string {
  if (kind === 'file') {
    if (reason === 'payload_too_large') return t('sync.rejection.file.tooLarge');
    if (reason === 'storage_limit_exceeded') return t('sync.rejection.file.storageLimit');
    if (reason === MISSING_FILE_REASON) return t('sync.rejection.file.missing');
    return t('sync.rejection.file.unsupported');
  }
  const fieldName = FIELD_NAME_PATTERN.exec(reason)?.[1];
  if (!fieldName) return t('sync.rejection.record');
  return t('sync.rejection.field', { field: fieldName.replace(/[A-Z]/g, ' $&').toLowerCase() });
}

/** Where the keeper can correct the record, or `null` for a deletion. */
export function getFixHref({ type, id, fields }: Rejection): Href | null {
  if (!fields.id) return null;
  switch (type) {
    case 'animal':
      return `/animals/${id}/edit`;
    case 'feeding':
    case 'weight':
    case 'shed':
    case 'note':
      return { pathname: `/log/${type}`, params: { id } };
    case 'task':
      return `/tasks/${id}`;
    case 'healthEvent':
      return { pathname: '/log/health', params: { id } };
    case 'breedingPlan':
      return `/breeding/plans/${id}/edit`;
    case 'breedingEvent':
      return { pathname: '/log/pairing', params: { id } };
    case 'clutch':
      return `/clutches/${id}/edit`;
    case 'egg':
      return `/clutches/${fields.clutchId}`;
    case 'enclosure':
      return `/enclosures/${id}/edit`;
    case 'envReading':
      return { pathname: '/log/reading', params: { id } };
    case 'inventoryItem':
      return `/inventory/${id}/edit`;
    case 'stockAdjustment':
      return `/inventory/${fields.inventoryItemId}`;
    case 'sale':
      return `/sales/${id}/edit`;
    case 'saleLine':
      return `/sales/${fields.saleId}/edit`;
    case 'payment':
      return `/sales/${fields.saleId}/payment?paymentId=${id}`;
    case 'refund':
      return `/sales/${fields.saleId}/refund?refundId=${id}`;
    case 'document':
      return fields.saleId ? `/sales/${fields.saleId}` : `/animals/${fields.animalId}`;
    default:
      return fields.animalId ? `/animals/${fields.animalId}` : null;
  }
}
