import { getItemFlags } from '../item-flags';

const item = { expiresOn: null, lowThreshold: null, quantity: 5 };

describe('getItemFlags', () => {
  it.each([
    ['2027-05-24', []],
    ['2027-05-23', ['expiringSoon']],
    ['2027-05-09', ['expiringSoon']],
    ['2027-05-08', ['expired']],
  ])('flags an expiry of %s on 9 May as %j', (expiresOn, expectedFlags) => {
    expect(getItemFlags({ ...item, expiresOn }, '2027-05-09')).toEqual(expectedFlags);
  });

  it.each([
    [4, []],
    [5, ['low']],
    [6, ['low']],
  ])('flags 5 in stock with a threshold of %d as %j', (lowThreshold, expectedFlags) => {
    expect(getItemFlags({ ...item, lowThreshold }, '2027-05-09')).toEqual(expectedFlags);
  });
});
