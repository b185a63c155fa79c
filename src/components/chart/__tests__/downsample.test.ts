import * as fc from 'fast-check';

import { downsamplePoints } from '../downsample';

const BUCKET_COUNT = 5;

const pointsArbitrary = fc
  .array(fc.record({ x: fc.nat(500), y: fc.integer() }), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  })
  .map((points) => points.sort((left, right) => left.x - right.x));

function assertProperty(check) {
  fc.assert(
    fc.property(pointsArbitrary, (points) => check(downsamplePoints(points, BUCKET_COUNT), points)),
    { seed: 1 },
  );
}

const getRange = (points) => [Math.min, Math.max].map((pick) => pick(...points.map(({ y }) => y)));

test('the highest and lowest values stay', () => {
  assertProperty((kept, points) => expect(getRange(kept)).toEqual(getRange(points)));
});

test('the first and last points stay at the ends', () => {
  assertProperty((kept, points) =>
    expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]),
  );
});

test('the points stay in order of x', () => {
  assertProperty((kept) => expect(kept).toEqual(kept.toSorted((left, right) => left.x - right.x)));
});

test('each bucket keeps at most two points besides the ends', () => {
  assertProperty((kept) => expect(kept.length).toBeLessThanOrEqual(2 * BUCKET_COUNT + 2));
});
