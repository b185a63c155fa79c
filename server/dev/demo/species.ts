export interface DemoSpecies {
  taxonId: string;
  shedIntervalDays: number;
}

export const demoSpecies = {
  ballPython: { taxonId: 'ncbi:51751', shedIntervalDays: 50 },
  boa: { taxonId: 'ncbi:8574', shedIntervalDays: 55 },
  cornSnake: { taxonId: 'ncbi:94885', shedIntervalDays: 55 },
  kingsnake: { taxonId: 'ncbi:1240242', shedIntervalDays: 60 },
  milkSnake: { taxonId: 'ncbi:140017', shedIntervalDays: 60 },
  hognose: { taxonId: 'ncbi:121332', shedIntervalDays: 65 },
  greenTreePython: { taxonId: 'ncbi:129333', shedIntervalDays: 60 },
  crestedGecko: { taxonId: 'ncbi:143539', shedIntervalDays: 35 },
  chameleon: { taxonId: 'ncbi:179908', shedIntervalDays: 45 },
  leopardGecko: { taxonId: 'ncbi:481883', shedIntervalDays: 35 },
  beardedDragon: { taxonId: 'ncbi:103695', shedIntervalDays: 120 },
  skink: { taxonId: 'ncbi:71010', shedIntervalDays: 75 },
  dayGecko: { taxonId: 'ncbi:447333', shedIntervalDays: 35 },
  tarantula: { taxonId: 'ncbi:54074', shedIntervalDays: 300 },
  scorpion: { taxonId: 'ncbi:55084', shedIntervalDays: 330 },
} satisfies Record<string, DemoSpecies>;
