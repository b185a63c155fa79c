import type { CountRange, TrendInsight } from '@/api/generated/types.gen';

export function toCountRange(count: number): CountRange {
  if (count === 0) return '0';
  if (count <= 3) return '1-3';
  if (count <= 10) return '4-10';
  if (count <= 30) return '11-30';
  if (count <= 100) return '31-100';
  if (count <= 1000) return '101-1000';
  if (count <= 10_000) return '1001-10000';
  return count <= 100_000 ? '10001-100000' : '100001+';
}

export function toIntervalRange(dayCount: number): TrendInsight['feedingIntervalDaysRange'] {
  const roundedCount = Math.round(dayCount);
  if (roundedCount <= 1) return '0-1';
  if (roundedCount <= 4) return '2-4';
  if (roundedCount <= 9) return '5-9';
  if (roundedCount <= 16) return '10-16';
  return roundedCount <= 30 ? '17-30' : '31+';
}

export function toPercentRange(percent: number): TrendInsight['refusalPercentRange'] {
  if (percent === 0) return '0';
  if (percent <= 10) return '1-10';
  if (percent <= 25) return '11-25';
  return percent <= 50 ? '26-50' : '51-100';
}
