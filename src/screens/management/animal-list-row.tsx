import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { Badge } from '@/components/badge';
import { CheckMark } from '@/components/check-mark';
import { ListRow } from '@/components/list-row';
import { describeAnimal } from '@/domain/animals/animal-caption';
import { useColors } from '@/hooks/use-theme';

import type { AnimalItemProps } from './animal-card';
import { useAnimalStatus } from './use-animal-status';

export function AnimalListRow({
  animal,
  isSelected,
  isOpen,
  onPress,
  onLongPress,
}: AnimalItemProps): ReactNode {
  const { accentSurface } = useColors();
  const status = useAnimalStatus(animal);

  return (
    <View style={isOpen && { backgroundColor: accentSurface }}>
      <ListRow
        leading={<AnimalAvatar animal={animal} />}
        title={animal.name}
        subtitle={describeAnimal(animal)}
        detail={
          status && (
            <Badge
              label={status.label}
              icon={status.icon}
              tone={status.isLate ? 'danger' : 'neutral'}
            />
          )
        }
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        indicator={isSelected === undefined ? null : <CheckMark isChecked={isSelected} />}
        onLongPress={() => onLongPress(animal.id)}
        onPress={() => onPress(animal.id)}
      />
    </View>
  );
}
