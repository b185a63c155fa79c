import type { Href } from 'expo-router';
import { t, type ParseKeys } from 'i18next';

import type { IconName } from '@/constants/icons';
import type { Category } from '@/constants/theme';
import type { TimelineEntry } from '@/domain/timeline/timeline';
import type { TimelineRecords, TimelineType } from '@/domain/timeline/timeline-sources';
import { describeEggCounts, describePair, getClutchWording } from '@/i18n/describe-clutch';
import { describeMeal } from '@/i18n/describe-meal';
import { describeWeightChange } from '@/i18n/describe-weight-change';
import type { Formatters } from '@/i18n/formatters';
import { countDaysBetween, toCalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

export interface EntryDescription {
  title: string;
  subtitle?: string | null;
  /** A line below the date. */
  aside?: string | null;
  /** Marks a record that a keeper looks out for, such as a refusal. */
  isNotable?: boolean;
  /** An image to show in place of the category's icon. */
  assetId?: string | null;
  href: Href;
}

interface EntryType<Item> {
  category: Category;
  icon?: IconName;
  /** The label of the type's filter. */
  labelKey: ParseKeys;
  /** The record has a calendar date, with no time of day. */
  isAllDay?: boolean;
  describe(record: Item, formatters: Formatters): EntryDescription;
}

export const ENTRY_TYPES: { [Type in TimelineType]: EntryType<TimelineRecords[Type]> } = {
  feeding: { category: 'feeding', labelKey: 'care.kinds.feeding', describe: describeFeeding },
  weight: { category: 'weight', labelKey: 'care.kinds.weight', describe: describeWeight },
  shed: {
    category: 'shed',
    labelKey: 'care.kinds.shed',
    describe: ({ id, quality, note }) => ({
      title: t(`detail.timeline.sheds.${quality}`),
      subtitle: note,
      isNotable: quality === 'stuck',
      href: { pathname: '/log/shed', params: { id } },
    }),
  },
  healthEvent: {
    category: 'health',
    labelKey: 'care.kinds.health',
    describe: ({ id, type, description, followUpDate }, { formatDate }) => ({
      title: t(`care.health.types.${type}`),
      subtitle: joinCaption(
        description,
        followUpDate && t('detail.timeline.followUp', { date: formatDate(followUpDate) }),
      ),
      href: { pathname: '/log/health', params: { id } },
    }),
  },
  note: {
    category: 'note',
    labelKey: 'care.kinds.note',
    describe: ({ id, kind, text }) => ({
      title: t(kind === 'general' ? 'care.kinds.note' : `care.note.kinds.${kind}`),
      subtitle: text,
      href: { pathname: '/log/note', params: { id } },
    }),
  },
  photo: {
    category: 'note',
    icon: 'photos',
    labelKey: 'detail.photos.title',
    describe: ({ id, animalId, thumbnailAssetId, remoteAssetId }) => ({
      title: t('detail.photos.photo'),
      assetId: thumbnailAssetId ?? remoteAssetId,
      href: { pathname: '/animals/[id]/photos/[photoId]', params: { id: animalId, photoId: id } },
    }),
  },
  breedingEvent: {
    category: 'breeding',
    icon: 'pairing',
    labelKey: 'breeding.events.filter',
    isAllDay: true,
    describe: (event) => ({
      title: t(`breeding.events.kinds.${event.kind}`),
      subtitle: joinCaption(describePair(event), event.note),
      href: `/breeding/plans/${event.planId}`,
    }),
  },
  clutch: {
    category: 'breeding',
    labelKey: 'breeding.clutch.title',
    isAllDay: true,
    describe: (clutch) => {
      const wording = getClutchWording(clutch);
      return {
        title: t(`breeding.${wording}.title`),
        subtitle: joinCaption(describePair(clutch), describeEggCounts(clutch.eggCounts, wording)),
        href: `/clutches/${clutch.id}`,
      };
    },
  },
};

export function describeEntry<Type extends TimelineType>(
  entry: TimelineEntry<Type>,
  formatters: Formatters,
): EntryDescription {
  return ENTRY_TYPES[entry.type].describe(entry.record, formatters);
}

function describeFeeding(
  feeding: TimelineRecords['feeding'],
  formatters: Formatters,
): EntryDescription {
  const { id, date, accepted, note, previousMealAt } = feeding;
  const day = toCalendarDate(date);
  const count = previousMealAt ? countDaysBetween(toCalendarDate(previousMealAt), day) : 0;
  return {
    title: t(`care.feeding.results.${accepted}`),
    subtitle: joinCaption(describeMeal(feeding, formatters), note),
    aside: accepted === 'eaten' && count > 0 ? t('detail.timeline.afterLastMeal', { count }) : null,
    isNotable: accepted !== 'eaten',
    href: { pathname: '/log/feeding', params: { id } },
  };
}

function describeWeight(
  { id, grams, previousGrams, note }: TimelineRecords['weight'],
  formatters: Formatters,
): EntryDescription {
  const change =
    previousGrams !== null && describeChangeWithPercent(previousGrams, grams, formatters);
  return {
    title: formatters.formatWeight(grams),
    subtitle: joinCaption(change, note),
    href: { pathname: '/log/weight', params: { id } },
  };
}

/** "+45 g (2.9%)" or "No change". */
function describeChangeWithPercent(
  previousGrams: number,
  grams: number,
  formatters: Formatters,
): string {
  const change = describeWeightChange(previousGrams, grams, formatters);
  if (grams === previousGrams) return change;
  const percent = formatters.formatNumber(Math.abs(grams / previousGrams - 1) * 100, 1);
  return t('detail.weight.changeWithPercent', { change, percent });
}
