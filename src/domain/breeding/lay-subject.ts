import type { Database } from '@/database/tables';

import { loadAnimalSummary, type AnimalSummary } from '../animals/animal-queries';
import type { ClutchInput } from './clutch-actions';
import { loadClutches } from './clutch-queries';
import { DEFAULT_INCUBATION_DAYS, isLitter } from './incubation';
import { loadPlan, loadPlans, type PlanSummary } from './plan-queries';

/** What the form for a new clutch starts from. */
export interface LaySubject {
  dam: AnimalSummary;
  /** The plans that the clutch can belong to. */
  plans: PlanSummary[];
  /** Whether the dam's previous clutch was a litter. */
  isLiveBirth: boolean;
  defaults: Omit<ClutchInput, 'damId' | 'sireId' | 'layDate'>;
}

export async function loadLaySubject(
  database: Database,
  source: { planId?: string; damId?: string },
): Promise<LaySubject | null> {
  const plan = source.planId ? await loadPlan(database, source.planId) : null;
  const dam = await loadAnimalSummary(database, plan?.femaleId ?? source.damId ?? null);
  if (!dam) return null;

  const damPlans = plan ? [] : await loadPlans(database, { femaleId: dam.id });
  const plans = plan ? [plan] : damPlans.filter(({ state }) => state !== 'closed');
  // A plan that has not started is no evidence for the sire, and neither is one of several.
  const likelyPlans = plan ? [plan] : plans.filter(({ state }) => state !== 'planned');
  const clutches = await loadClutches(database, { damId: dam.id });
  const previous = clutches.find((clutch) => !isLitter(clutch));

  return {
    dam,
    plans,
    isLiveBirth: clutches[0] !== undefined && isLitter(clutches[0]),
    defaults: {
      planId: likelyPlans.length === 1 ? (likelyPlans[0]?.id ?? null) : null,
      incubationDays: previous?.incubationDays ?? DEFAULT_INCUBATION_DAYS,
      incubationTempC: previous?.incubationTempC ?? null,
      enclosureId: previous?.enclosureId ?? null,
    },
  };
}
