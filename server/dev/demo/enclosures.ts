import type { DemoContext, RecordData } from './demo-context.js';

type Range = [minimum: number, maximum: number];

export interface EnclosureProfile extends Pick<
  RecordData<'enclosure'>,
  'name' | 'rackName' | 'kind'
> {
  /** `A3` for Rack A's Tub 3, the resident's name for a tank, or `Incubator`. */
  key: string;
  temperatureC: Range;
  humidity: Range;
}

function createTub(
  rack: string,
  number: number,
  temperatureC: Range,
  humidity: Range,
): EnclosureProfile {
  return {
    key: `${rack}${number}`,
    name: `Tub ${number}`,
    rackName: `Rack ${rack}`,
    kind: 'tub',
    temperatureC,
    humidity,
  };
}

function createTank(resident: string, temperatureC: Range, humidity: Range): EnclosureProfile {
  return {
    key: resident,
    name: `${resident}'s tank`,
    rackName: null,
    kind: 'tank',
    temperatureC,
    humidity,
  };
}

export const enclosureProfiles: EnclosureProfile[] = [
  ...[1, 2, 3, 4, 5, 6].map((number) => createTub('A', number, [30, 32], [55, 70])),
  ...[7, 8, 9].map((number) => createTub('A', number, [27, 30], [40, 60])),
  ...[1, 2, 3, 4, 6].map((number) => createTub('B', number, [30, 32], [55, 70])),
  createTub('B', 5, [29, 32], [30, 50]),
  createTank('Fern', [27, 30], [60, 80]),
  createTank('Mango', [22, 26], [55, 80]),
  createTank('Kiwi', [22, 26], [55, 80]),
  createTank('Pebble', [22, 26], [55, 80]),
  createTank('Basil', [24, 29], [40, 70]),
  createTank('Ziggy', [28, 32], [30, 40]),
  createTank('Rusty', [35, 41], [30, 40]),
  createTank('Indigo', [30, 36], [40, 60]),
  createTank('Jade', [26, 30], [55, 75]),
  createTank('Rosa', [22, 27], [50, 65]),
  {
    key: 'Incubator',
    name: 'Incubator',
    rackName: null,
    kind: 'incubator',
    temperatureC: [31, 32],
    humidity: [90, 100],
  },
];

export function addEnclosures(demo: DemoContext): void {
  for (const { key, temperatureC, humidity, ...enclosure } of enclosureProfiles) {
    demo.addRecord('enclosure', key, {
      ...enclosure,
      targetTempMinC: temperatureC[0],
      targetTempMaxC: temperatureC[1],
      targetHumMin: humidity[0],
      targetHumMax: humidity[1],
    });
  }
}
