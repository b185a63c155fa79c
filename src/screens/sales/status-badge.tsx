import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import type { Tone } from '@/constants/theme';
import type { SaleStatus } from '@/domain/sales/sale-figures';

const STATUS_TONES: Record<SaleStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'warning',
  paid: 'accent',
  partly_refunded: 'neutral',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export function StatusBadge({ status }: { status: SaleStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`sales.statuses.${status}`)} />;
}
