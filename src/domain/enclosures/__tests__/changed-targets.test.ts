import { pickChangedRanges } from '../changed-targets';

const targets = { targetTempMinC: 30, targetTempMaxC: 32, targetHumMin: 50, targetHumMax: 60 };

test('unchanged targets give no range', () => {
  expect(pickChangedRanges(targets, targets)).toEqual({});
});

test('one changed bound gives its whole range and not the other', () => {
  expect(pickChangedRanges(targets, { ...targets, targetHumMax: 70 })).toEqual({
    targetHumMin: 50,
    targetHumMax: 70,
  });
});
