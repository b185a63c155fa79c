import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { EnclosureOverview } from '@/domain/enclosures/enclosure-overview';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

import { AnimalAvatar } from '../animal/animal-photo';
import { CategoryIcon } from '../category-icon';
import type { ListControls } from '../list-detail';
import { ListRow } from '../list-row';
import { formatStaleAge } from './climate-text';
import { ReadingFigures } from './reading-figures';

export function openEnclosure(id: string): void {
  router.push({ pathname: '/enclosures/[id]', params: { id } });
}

/** "Juniper", "Juniper +2" or "Empty". An incubator houses no animals, so it is never "Empty". */
export function describeOccupants({ animals, kind }: EnclosureOverview): string {
  const [animal] = animals;
  if (!animal) return kind === 'incubator' ? '' : t('enclosures.list.vacant');
  if (animals.length === 1) return animal.name;
  return t('enclosures.list.moreAnimals', { name: animal.name, count: animals.length - 1 });
}

/** The photo of the first occupant, or else the icon of the enclosure's kind. */
export function EnclosureIcon({ enclosure }: { enclosure: EnclosureOverview }): ReactNode {
  const [animal] = enclosure.animals;
  if (animal) return <AnimalAvatar animal={animal} />;
  const icon = enclosure.kind === 'incubator' ? 'breeding' : 'enclosure';
  return <CategoryIcon category="environment" icon={icon} size={42} />;
}

interface EnclosureRowProps extends Partial<ListControls> {
  enclosure: EnclosureOverview;
}

export function EnclosureRow({
  enclosure,
  openId,
  onOpen = openEnclosure,
}: EnclosureRowProps): ReactNode {
  const formatters = useFormatters();
  const nowMs = useCurrentTime();
  const { id, name, measurements } = enclosure;
  const [oldestAt] = measurements.map(({ at }) => at).sort();

  return (
    <ListRow
      leading={<EnclosureIcon enclosure={enclosure} />}
      title={name}
      titleColor={id === openId ? 'accent' : undefined}
      subtitle={joinCaption(
        describeOccupants(enclosure),
        oldestAt && formatStaleAge(oldestAt, nowMs, formatters),
      )}
      detail={oldestAt && <ReadingFigures assessments={measurements} />}
      indicator={oldestAt ? null : undefined}
      onPress={() => onOpen(id)}
    />
  );
}
