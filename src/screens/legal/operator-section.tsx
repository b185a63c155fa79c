import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { operator } from '@/constants/app-info';

/** Shows nothing in a build that configures neither a name nor a contact. */
export function OperatorSection(): ReactNode {
  const { t } = useTranslation();
  const { name, contact } = operator;
  if (!name && !contact) return null;

  return (
    <Section title={t('legal.operator')}>
      <Card>
        {name ? <Text variant="rowTitle">{name}</Text> : null}
        {contact ? <Text selectable>{contact}</Text> : null}
      </Card>
    </Section>
  );
}
