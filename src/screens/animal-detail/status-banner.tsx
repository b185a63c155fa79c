import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useFormatters } from '@/hooks/use-formatters';

import type { SectionProps } from './section-props';

const STATUS_ICONS = { archived: 'archive', sold: 'sales', deceased: 'info' } as const;

export function StatusBanner({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { status, deceasedOn } = animal;
  if (status === 'active') return null;

  const message =
    status === 'deceased' && deceasedOn
      ? t('detail.status.deceasedOn', { date: formatFullDate(deceasedOn) })
      : t(`detail.status.banners.${status}`);
  return <Banner icon={STATUS_ICONS[status]} message={message} />;
}
