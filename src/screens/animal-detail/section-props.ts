import type { AnimalDetail } from '@/domain/animals/animal-detail';

export interface SectionProps {
  animal: AnimalDetail;
}
