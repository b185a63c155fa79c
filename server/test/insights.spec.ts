import { queryDatabase } from './support/database.js';
import { quality, trend } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();
const device = await client.signIn();

const submitInsights = (body: object) => device.send('post', '/insights').send(body);
const readInsights = async () =>
  (await queryDatabase('select to_jsonb(insights) as row from insights order by kind')).map(
    ({ row }) => row,
  );

beforeEach(() => queryDatabase('truncate insights'));

it('stores each part with the month and without the account', async () => {
  await submitInsights({ quality, trends: [trend] }).expect(204);
  const row = { id: expect.any(String), month: expect.stringMatching(/^\d{4}-\d\d-01$/) };
  expect(await readInsights()).toEqual([
    { ...row, kind: 'quality', data: quality },
    { ...row, kind: 'trend', data: trend },
  ]);
});

it.each([{ quality }, { trends: [{ ...trend, species: 'snake' }] }, { trends: [] }])(
  'accepts one part alone: %#',
  async (body) => {
    await submitInsights(body).expect(204);
  },
);

it.each([
  ['an empty body', {}],
  ['an extra part', { quality, email: 'keeper@example.com' }],
  ['an extra quality field', { quality: { ...quality, deviceName: 'Phone' } }],
  ['an extra trend field', { trends: [{ ...trend, name: 'Juniper' }] }],
  ['a free-text species', { trends: [{ ...trend, species: 'My python' }] }],
  ['a free-text version', { quality: { ...quality, appVersion: '1.0.0 Juniper' } }],
  ['an exact animal count', { quality: { ...quality, animalCountRange: '17' } }],
])('refuses %s', async (_name, body) => {
  await submitInsights(body).expect(400);
});

it('stores an id that is not in the catalogue as other', async () => {
  await submitInsights({ trends: [{ ...trend, species: 'local:juniper' }] }).expect(204);
  expect(await readInsights()).toMatchObject([{ data: { species: 'other' } }]);
});
