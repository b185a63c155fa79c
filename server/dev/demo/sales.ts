import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';

interface SaleProfile extends Partial<Pick<RecordData<'sale'>, 'state' | 'currency'>> {
  /** Also the key of the sale. */
  buyerLabel: string;
  daysAgo: number;
  animals?: [key: string, price: string][];
  goods?: [description: string, price: string][];
  payments?: [daysAgo: number, amount: string, method: string][];
  refund?: { daysAgo: number; amount: string; reason: string; animalKey?: string };
}

const saleProfiles: SaleProfile[] = [
  { buyerLabel: 'Gecko club member', daysAgo: 2, state: 'draft', animals: [['Pebble', '120.00']] },
  {
    buyerLabel: 'Reptile expo buyer',
    daysAgo: 14,
    animals: [['Hatchling 3', '400.00']],
    goods: [['Starter tub', '50.00']],
    payments: [[14, '300.00', 'Cash']],
  },
  {
    buyerLabel: 'Local pet shop',
    daysAgo: 23,
    goods: [['Used 6-tub rack', '180.00']],
    payments: [[23, '180.00', 'Bank transfer']],
  },
  {
    buyerLabel: 'Online order 1042',
    daysAgo: 47,
    animals: [['Hatchling 4', '650.00']],
    goods: [['Overnight shipping', '65.00']],
    payments: [
      [47, '200.00', 'Card'],
      [33, '515.00', 'Card'],
    ],
    refund: { daysAgo: 29, amount: '65.00', reason: 'Shipping arrived a day late' },
  },
  {
    buyerLabel: 'First-time keeper',
    daysAgo: 88,
    animals: [['Kiwi', '150.00']],
    payments: [[88, '150.00', 'Cash']],
    refund: { daysAgo: 80, amount: '150.00', reason: 'Landlord said no', animalKey: 'Kiwi' },
  },
  {
    buyerLabel: 'Forum enquiry',
    daysAgo: 120,
    state: 'cancelled',
    animals: [['Hatchling 1', '500.00']],
  },
  {
    buyerLabel: 'Breeder from abroad',
    daysAgo: 104,
    currency: 'EUR',
    animals: [
      ['Hatchling 1', '480.00'],
      ['Hatchling 2', '90.00'],
    ],
    payments: [[104, '570.00', 'Bank transfer']],
  },
];

export function addSales(demo: DemoContext): void {
  for (const profile of saleProfiles) {
    const { buyerLabel, state = 'confirmed', currency = 'USD', refund } = profile;
    const soldOn = demo.getDate(profile.daysAgo);
    const saleId = demo.addRecord('sale', buyerLabel, { soldOn, buyerLabel, state, currency });

    for (const [key, price] of profile.animals ?? []) {
      const line = { saleId, animalId: getDemoId('animal', key), description: key, price };
      demo.addRecord('saleLine', `${buyerLabel} ${key}`, line);
    }
    for (const [description, price] of profile.goods ?? []) {
      const line = { saleId, animalId: null, description, price };
      demo.addRecord('saleLine', `${buyerLabel} ${description}`, line);
    }
    for (const [daysAgo, amount, method] of profile.payments ?? []) {
      const at = demo.getInstant(daysAgo);
      demo.addRecord('payment', `${buyerLabel} ${daysAgo}`, { saleId, at, amount, method });
    }
    if (!refund) continue;
    demo.addRecord('refund', buyerLabel, {
      saleId,
      at: demo.getInstant(refund.daysAgo),
      amount: refund.amount,
      reason: refund.reason,
      returnedAnimalId: refund.animalKey ? getDemoId('animal', refund.animalKey) : null,
    });
  }
}
