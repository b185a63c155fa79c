import { groupByRack, type EnclosureOverview } from '@/domain/enclosures/enclosure-overview';

export type EnclosureListItem = { key: string } & (
  | { type: 'rack'; rackName: string; slots: EnclosureOverview[] }
  | { type: 'slots'; slots: EnclosureOverview[]; isLast: boolean }
  | { type: 'heading'; enclosureCount: number }
  | { type: 'enclosure'; enclosure: EnclosureOverview; isFirst: boolean; isLast: boolean }
);

function toRowItems(enclosures: EnclosureOverview[], isPanelStart: boolean): EnclosureListItem[] {
  return enclosures.map((enclosure, index) => ({
    type: 'enclosure',
    key: enclosure.id,
    enclosure,
    isFirst: isPanelStart && index === 0,
    isLast: index === enclosures.length - 1,
  }));
}

function toGridItems(slots: EnclosureOverview[], columnCount: number): EnclosureListItem[] {
  const rowCount = Math.ceil(slots.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    type: 'slots',
    key: `slots:${slots[rowIndex * columnCount]?.id}`,
    slots: slots.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    isLast: rowIndex === rowCount - 1,
  }));
}

/**
 * Flattens racks into list items of one grid row each, so that a rack of any size is virtualized.
 * With one column, its slots are ordinary rows.
 */
export function buildEnclosureListItems(
  enclosures: EnclosureOverview[],
  columnCount: number,
): EnclosureListItem[] {
  const racks = groupByRack(enclosures);
  return [...racks].flatMap(([rackName, slots]): EnclosureListItem[] => {
    if (rackName === null) {
      const rows = toRowItems(slots, true);
      if (racks.size === 1) return rows;
      return [{ type: 'heading', key: 'heading', enclosureCount: slots.length }, ...rows];
    }
    return [
      { type: 'rack', key: `rack:${rackName}`, rackName, slots },
      ...(columnCount > 1 ? toGridItems(slots, columnCount) : toRowItems(slots, false)),
    ];
  });
}
