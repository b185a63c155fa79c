import type { ReactNode } from 'react';

import { AnimalSalesSection } from '../sales/animal-sales-section';
import { AnimalFigures } from './animal-figures';
import { QuickAddRow } from './quick-add-row';
import type { SectionProps } from './section-props';
import { StatusBanner } from './status-banner';
import { WeightTrendCard } from './weight-trend-card';

/** Between the photo and the tabs. A section loads its own data, and is `null` when empty. */
export function DetailSections({ animal }: SectionProps): ReactNode {
  return (
    <>
      <StatusBanner animal={animal} />
      <AnimalSalesSection animalId={animal.id} />
      <QuickAddRow animal={animal} />
      <AnimalFigures animal={animal} />
      <WeightTrendCard animal={animal} />
    </>
  );
}
