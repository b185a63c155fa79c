import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { SexIcon } from '@/components/animal/sex-icon';
import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { describeAnimal } from '@/domain/animals/animal-caption';
import type { AnimalSummary } from '@/domain/animals/animal-queries';

export function OffspringRow({ animal }: { animal: AnimalSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<AnimalAvatar animal={animal} />}
      title={animal.name}
      subtitle={describeAnimal(animal)}
      detail={
        animal.status === 'active' ? (
          <SexIcon sex={animal.sex} />
        ) : (
          <Badge label={t(`animals.status.${animal.status}`)} />
        )
      }
      onPress={() => router.push({ pathname: '/animals/[id]', params: { id: animal.id } })}
    />
  );
}
