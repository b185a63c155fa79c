import { deriveId } from '../id';

test('a derived id keeps its stored value', () => {
  expect(deriveId('task', 'Zoë 蛇')).toBe('e6eeef44-8e00-5df1-9c72-d53e3d3db808');
});
