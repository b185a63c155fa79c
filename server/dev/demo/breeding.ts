import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';
import { demoSpecies } from './species.js';

type EggState = RecordData<'egg'>['state'];

interface ClutchProfile {
  laidDaysAgo: number;
  eggStates: EggState[];
  /** One for each hatched egg, which come first. */
  hatchlings?: Pick<RecordData<'animal'>, 'morph' | 'sex'>[];
}

interface PlanProfile extends Pick<RecordData<'breedingPlan'>, 'state'> {
  /** The key of the plan and of its clutch. */
  key: string;
  female: string;
  male: string;
  notes?: string;
  events: [kind: RecordData<'breedingEvent'>['kind'], daysAgo: number, note?: string][];
  clutch?: ClutchProfile;
}

const INCUBATION_DAYS = 60;

function repeatState(state: EggState, count: number): EggState[] {
  return Array.from({ length: count }, () => state);
}

const planProfiles: PlanProfile[] = [
  {
    key: 'Juniper',
    female: 'Juniper',
    male: 'Atlas',
    state: 'laid',
    notes: 'Hoping for a Pastel Clown. Hold back one female.',
    events: [
      ['introduced', 190],
      ['lock', 188, 'Locked overnight, about nine hours.'],
      ['separated', 186],
      ['lock', 151],
      ['ovulation', 101],
      ['pre_lay_shed', 83],
    ],
    clutch: {
      laidDaysAgo: 52,
      eggStates: [...repeatState('fertile', 5), 'incubating', 'infertile', 'slug', 'slug'],
    },
  },
  {
    key: 'Willow',
    female: 'Willow',
    male: 'Pepper',
    state: 'gravid',
    events: [
      ['introduced', 96],
      ['lock', 94],
      ['separated', 92],
      ['ovulation', 9, 'Large mid-body swelling.'],
    ],
  },
  {
    key: 'Hazel',
    female: 'Hazel',
    male: 'Onyx',
    state: 'paired',
    events: [
      ['introduced', 4],
      ['lock', 3],
    ],
  },
  {
    key: 'Olive',
    female: 'Olive',
    male: 'Clove',
    state: 'planned',
    notes: 'Wait until she is eating again and back above 1,500 g.',
    events: [],
  },
  {
    key: 'Juniper last season',
    female: 'Juniper',
    male: 'Atlas',
    state: 'closed',
    events: [
      ['introduced', 550],
      ['lock', 547],
      ['ovulation', 468],
    ],
    clutch: {
      laidDaysAgo: 420,
      eggStates: [...repeatState('hatched', 4), 'died', 'slug'],
      hatchlings: [
        { morph: 'Clown', sex: 'female' },
        { morph: '66% het Clown', sex: 'male' },
        { morph: 'Pastel 66% het Clown', sex: 'female' },
        { morph: 'Pastel Clown', sex: 'male' },
      ],
    },
  },
];

export function addBreeding(demo: DemoContext): void {
  const year = demo.now.getFullYear();
  for (const profile of planProfiles) {
    const { key, state, events, clutch } = profile;
    const planId = demo.addRecord('breedingPlan', key, {
      femaleId: getDemoId('animal', profile.female),
      maleId: getDemoId('animal', profile.male),
      season: String(state === 'closed' ? year - 1 : year),
      state,
      notes: profile.notes ?? null,
    });
    for (const [kind, daysAgo, note = null] of events) {
      const date = demo.getDate(daysAgo);
      demo.addRecord('breedingEvent', `${key} ${daysAgo}`, { planId, kind, date, note });
    }
    if (clutch) addClutch(demo, profile, clutch);
  }
  demo.addRecord('task', 'Check eggs', {
    animalId: null,
    enclosureId: null,
    clutchId: getDemoId('clutch', 'Juniper'),
    type: 'egg_check',
    title: 'Check eggs',
    dueAt: `${demo.getDate(0)}T12:00:00.000Z`,
    repeatDays: 7,
    state: 'pending',
    completedAt: null,
  });
}

/** The animal of egg 3 has the key `Hatchling 3`. */
function addClutch(demo: DemoContext, plan: PlanProfile, clutch: ClutchProfile): void {
  const parentIds = {
    damId: getDemoId('animal', plan.female),
    sireId: getDemoId('animal', plan.male),
  };
  const clutchId = demo.addRecord('clutch', plan.key, {
    ...parentIds,
    planId: getDemoId('breedingPlan', plan.key),
    layDate: demo.getDate(clutch.laidDaysAgo),
    incubationDays: INCUBATION_DAYS,
    incubationTempC: 31.5,
    enclosureId: getDemoId('enclosure', 'Incubator'),
  });
  const hatchedDaysAgo = clutch.laidDaysAgo - INCUBATION_DAYS;
  const hatchDate = demo.getDate(hatchedDaysAgo);
  const { taxonId } = demoSpecies.ballPython;
  const taxon = demo.services.findTaxon(taxonId);

  for (const [index, state] of clutch.eggStates.entries()) {
    const label = String(index + 1);
    const hatchling = clutch.hatchlings?.[index];
    const code = `${hatchDate.slice(2, 4)}-${plan.female[0]}${plan.male[0]}-0${label}`;
    const hatchedAnimalId = hatchling
      ? demo.addRecord('animal', `Hatchling ${label}`, {
          ...hatchling,
          ...parentIds,
          name: code,
          referenceCode: code,
          speciesName: taxon?.speciesName ?? '',
          scientificName: taxon?.scientificName ?? null,
          taxonId,
          hatchDate,
          hatchDatePrecision: 'day',
          acquiredDate: null,
          status: 'sold',
          enclosureId: null,
          coverPhotoId: null,
          createdAt: demo.getInstant(hatchedDaysAgo),
        })
      : null;
    demo.addRecord('egg', `${plan.key} ${label}`, { clutchId, label, state, hatchedAnimalId });
  }
}
