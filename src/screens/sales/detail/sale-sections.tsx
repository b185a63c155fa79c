import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Sale, SaleLine } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

import { describeSoldAnimal, describeTransactions } from '../sale-text';

export function ItemsSection({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('sales.detail.items')}>
      <RowGroup>
        {sale.lines.map((line) => (
          <LineRow key={line.id} line={line} currency={sale.currency} />
        ))}
      </RowGroup>
    </Section>
  );
}

function LineRow({ line, currency }: { line: SaleLine; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { animal } = line;
  const detail = (
    <>
      <Text variant="figureSmall">{formatMoney(line.price, currency)}</Text>
      {line.isReturned && <Badge label={t('sales.detail.returned')} />}
    </>
  );

  if (!animal) {
    const icon = <CategoryIcon category="inventory" size={42} />;
    return <ListRow leading={icon} title={line.name} detail={detail} />;
  }
  return (
    <ListRow
      leading={<AnimalAvatar animal={animal} />}
      title={line.name}
      subtitle={describeSoldAnimal(animal)}
      detail={detail}
      indicator={null}
      onPress={() => router.push({ pathname: '/animals/[id]', params: { id: animal.id } })}
    />
  );
}

export function TransactionsSection({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const transactions = describeTransactions(sale, formatters);
  const footer = transactions.length === 0 ? t('sales.detail.noTransactions') : undefined;
  if (transactions.length === 0 && sale.state === 'cancelled') return null;

  return (
    <Section title={t('sales.detail.transactions')} footer={footer}>
      {transactions.length > 0 && (
        <RowGroup>
          {transactions.map(({ id, type, title, day, remark, amount, href }) => (
            <ListRow
              key={id}
              leading={
                <CategoryIcon
                  category={type === 'payment' ? 'sales' : 'health'}
                  icon={type}
                  size={42}
                />
              }
              title={title}
              subtitle={joinCaption(formatters.formatDate(day), remark)}
              detail={<Text variant="figureSmall">{amount}</Text>}
              indicator={null}
              onPress={() => router.push(href)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
