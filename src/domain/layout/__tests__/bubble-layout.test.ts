import * as fc from 'fast-check';

import { getContentSize, layOutBubbles, type BubbleSpec } from '../bubble-layout';

const LABELS = ['Today', 'Schedule', 'Management', 'Records', 'Feeding', 'Weight', 'Note', 'Shed'];
const TOLERANCE = 1e-6;
const PHONE = { width: 358, height: 700, fontScale: 1, touchTarget: 44 };

const createArbitraryNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const specsArbitrary = fc.tuple(
  ...LABELS.map((label) =>
    fc.record({
      name: fc.constant(label),
      label: fc.constant(label),
      hasCaption: fc.boolean(),
      usageCount: fc.oneof(fc.nat(20), fc.nat(1_000_000)),
      alignment: createArbitraryNumber(0, 1),
    }),
  ),
);
const viewportArbitrary = fc.record({
  width: createArbitraryNumber(200, 2000),
  height: createArbitraryNumber(1, 2000),
  fontScale: createArbitraryNumber(0.8, 2),
  touchTarget: fc.constantFrom(44, 48),
});

function checkEveryLayout(
  check: (layout: ReturnType<typeof layOutBubbles>, viewport: typeof PHONE) => void,
) {
  fc.assert(
    fc.property(specsArbitrary, viewportArbitrary, (specs, viewport) =>
      check(layOutBubbles(specs, viewport), viewport),
    ),
    { seed: 20270612, numRuns: 500 },
  );
}

function createSpecs(usageCounts: Record<string, number> = {}): BubbleSpec[] {
  return LABELS.map((label, index) => ({
    name: label,
    label,
    hasCaption: label === 'Today' || label === 'Management',
    usageCount: usageCounts[label] ?? 5,
    alignment: index % 2,
  }));
}

test('bubbles never overlap', () => {
  checkEveryLayout(({ bubbles }) => {
    const gaps = bubbles.flatMap((first, index) =>
      bubbles
        .slice(index + 1)
        .map(
          (second) =>
            Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY) -
            (first.diameter + second.diameter) / 2,
        ),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });
});

test('bubbles stay within the screen width and the scrollable height', () => {
  checkEveryLayout(({ bubbles, height }, { width }) => {
    for (const { centerX, centerY, diameter } of bubbles) {
      const edgeDistance = Math.min(centerX, width - centerX, centerY, height - centerY);
      expect(edgeDistance).toBeGreaterThanOrEqual(diameter / 2 - TOLERANCE);
    }
  });
});

test('every bubble is at least a touch target', () => {
  checkEveryLayout(({ bubbles }, { touchTarget }) => {
    for (const { diameter } of bubbles) expect(diameter).toBeGreaterThanOrEqual(touchTarget);
  });
});

test('every label fits inside its bubble', () => {
  checkEveryLayout(({ bubbles }) => {
    for (const bubble of bubbles) {
      const { fontSize, diameter } = bubble;
      const { width, height } = getContentSize(bubble);
      expect(Math.hypot(width, height) * fontSize).toBeLessThanOrEqual(diameter + TOLERANCE);
    }
  });
});

test('labels follow the text size on any screen at least 320 pt wide', () => {
  checkEveryLayout(({ bubbles }, { width, fontScale }) => {
    fc.pre(width >= 288);
    for (const { fontSize } of bubbles) {
      expect(fontSize).toBeGreaterThanOrEqual(14 * fontScale - TOLERANCE);
    }
  });
});

test('the most used bubble is the largest', () => {
  const { bubbles } = layOutBubbles(createSpecs({ Shed: 60 }), PHONE);

  expect(bubbles.sort((left, right) => right.diameter - left.diameter)[0]?.name).toBe('Shed');
});

test('the bubbles fit a phone without scrolling', () => {
  expect(layOutBubbles(createSpecs(), PHONE).height).toBe(PHONE.height);
});

test('the bubbles fit a phone in landscape without scrolling', () => {
  expect(layOutBubbles(createSpecs(), { ...PHONE, width: 720, height: 260 }).height).toBe(260);
});

test('the bubbles scroll at the largest text size', () => {
  const { height } = layOutBubbles(createSpecs(), { ...PHONE, fontScale: 2 });

  expect(height).toBeGreaterThan(PHONE.height);
});
