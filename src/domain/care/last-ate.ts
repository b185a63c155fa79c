import { sql } from 'kysely';

/** When an `animal` row last ate, or `null`. Refused and regurgitated meals do not count. */
export const lastAteAt = sql<string | null>`(select feeding.date from feeding
  where feeding.animalId = animal.id and feeding.accepted = 'eaten'
  order by feeding.date desc limit 1)`;
