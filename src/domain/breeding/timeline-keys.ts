// Each function returns a subquery for `TimelineSource.keys`. Among all animals' records an entry
// is listed once, under the dam. On one animal's timeline it is listed for either parent.

const NOON_MINUTES = 12 * 60;

/** Local noon of a calendar date, which stays on that day when daylight saving shifts the offset. */
function toInstantSql(column: string): string {
  const minutes = NOON_MINUTES + new Date().getTimezoneOffset();
  return `strftime('%Y-%m-%dT%H:%M:%fZ', ${column}, '${minutes} minutes')`;
}

export function getPairingKeys(isSingleAnimal: boolean): string {
  const selectKeys = (parentColumn: string): string =>
    `select event.id, ${parentColumn} as animalId, ${toInstantSql('event.date')} as date
      from breedingEvent as event join breedingPlan on breedingPlan.id = event.planId`;
  // Ovulation and the pre-lay shed are the female's alone.
  const maleKeys = `${selectKeys('maleId')} where kind in ('introduced', 'lock', 'separated')`;
  return `(${selectKeys('femaleId')} ${isSingleAnimal ? `union all ${maleKeys}` : ''})`;
}

export function getClutchKeys(isSingleAnimal: boolean): string {
  const selectKeys = (parentColumn: string): string =>
    `select clutch.id, ${parentColumn} as animalId, ${toInstantSql('layDate')} as date from clutch`;
  const sireKeys = `union all ${selectKeys('sireId')}
    union all ${selectKeys('maleId')} join breedingPlan on breedingPlan.id = clutch.planId
      where sireId is null`;
  return `(${selectKeys('damId')} ${isSingleAnimal ? sireKeys : ''})`;
}
