import { type DemoContext, getDemoId } from './demo-context.js';
import { type EnclosureProfile, enclosureProfiles } from './enclosures.js';

/** These are read every day, and the others once a week. */
const DAILY_KEYS = ['A3', 'Incubator', 'Mango'];
const HISTORY_DAY_COUNT = 60;

/** A failing thermostat in Rack A's Tub 3, by days ago. */
const OVERHEATED_C = [34.1, 33.8, 33.1];

/** Wanders within the middle of `range`. */
function getValue(
  demo: DemoContext,
  [minimum, maximum]: EnclosureProfile['humidity'],
  daysAgo: number,
): number {
  const offset = 0.22 * Math.sin(daysAgo * 1.3) + demo.random.number.float({ min: -0.1, max: 0.1 });
  return minimum + (maximum - minimum) * (0.5 + offset);
}

function addReading(demo: DemoContext, profile: EnclosureProfile, daysAgo: number): void {
  const usualTempC = Math.round(getValue(demo, profile.temperatureC, daysAgo) * 10) / 10;
  demo.addRecord('envReading', `${profile.key} ${daysAgo}`, {
    enclosureId: getDemoId('enclosure', profile.key),
    at: demo.getInstant(daysAgo, 7, demo.random.number.int(59)),
    tempC: (profile.key === 'A3' ? OVERHEATED_C.at(daysAgo) : undefined) ?? usualTempC,
    humidity: Math.round(getValue(demo, profile.humidity, daysAgo)),
    source: 'manual',
  });
}

export function addReadings(demo: DemoContext): void {
  for (const profile of enclosureProfiles) {
    const [latestDaysAgo, intervalDays] = DAILY_KEYS.includes(profile.key) ? [0, 1] : [1, 7];
    for (let daysAgo = latestDaysAgo; daysAgo < HISTORY_DAY_COUNT; daysAgo += intervalDays) {
      addReading(demo, profile, daysAgo);
    }
  }
}
