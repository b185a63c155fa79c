import type { Targets } from './climate';

/** The ranges that differ from `previous`, each whole, because one bound alone could invert a slot's range. */
export function pickChangedRanges(previous: Targets, targets: Targets): Partial<Targets> {
  const { targetTempMinC, targetTempMaxC, targetHumMin, targetHumMax } = targets;
  const isTemperatureChanged =
    targetTempMinC !== previous.targetTempMinC || targetTempMaxC !== previous.targetTempMaxC;
  const isHumidityChanged =
    targetHumMin !== previous.targetHumMin || targetHumMax !== previous.targetHumMax;
  return {
    ...(isTemperatureChanged && { targetTempMinC, targetTempMaxC }),
    ...(isHumidityChanged && { targetHumMin, targetHumMax }),
  };
}
