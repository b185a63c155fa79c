import { addAnimals } from './animals.js';
import { addBreeding } from './breeding.js';
import type { DemoContext } from './demo-context.js';
import { addEnclosures } from './enclosures.js';
import { addFeedings } from './feedings.js';
import { addHealthEvents } from './health-events.js';
import { addInventory } from './inventory.js';
import { addLineage } from './lineage.js';
import { addNotes } from './notes.js';
import { addReadings } from './readings.js';
import { addSales } from './sales.js';
import { addSheds } from './sheds.js';
import { addTasks } from './tasks.js';
import { addWeights } from './weights.js';

/** Areas share one seeded random generator, so a new area goes last to keep the others' values. */
export const demoAreas: ((demo: DemoContext) => void | Promise<void>)[] = [
  addEnclosures,
  addAnimals,
  addFeedings,
  addWeights,
  addSheds,
  addHealthEvents,
  addNotes,
  addReadings,
  addInventory,
  addTasks,
  addBreeding,
  addLineage,
  addSales,
];
