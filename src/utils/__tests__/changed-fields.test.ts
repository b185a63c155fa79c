import { pickChangedFields } from '../changed-fields';

test('leaves out a field that equals the record', () => {
  const record = { name: 'Juniper', morph: 'Clown' };

  expect(pickChangedFields(record, { name: 'Juno', morph: 'Clown' })).toEqual({ name: 'Juno' });
});

test('keeps a field that was cleared', () => {
  expect(pickChangedFields({ morph: 'Clown' }, { morph: null })).toEqual({ morph: null });
});
