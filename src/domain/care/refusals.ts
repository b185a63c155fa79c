import { sql } from 'kysely';

/** An `animal` row's refusals in a row, up to its latest feeding. */
export const consecutiveRefusalCount = sql<number>`(select count(*) from feeding as refusal
  where refusal.animalId = animal.id and refusal.date > coalesce((select meal.date
    from feeding as meal where meal.animalId = animal.id and meal.accepted != 'refused'
    order by meal.date desc limit 1), ''))`;
