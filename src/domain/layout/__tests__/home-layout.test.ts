import { resolveLayout } from '../home-layout';

test.each([
  ['automatic', 699, 'tab'],
  ['automatic', 700, 'split'],
  ['split', 699, 'tab'],
  ['split', 700, 'split'],
  ['tab', 1366, 'tab'],
  ['bubble', 320, 'bubble'],
  ['bubble', 1366, 'bubble'],
] as const)('%s at %i pt shows %s', (choice, windowWidth, expectedLayout) => {
  expect(resolveLayout(choice, windowWidth)).toBe(expectedLayout);
});
