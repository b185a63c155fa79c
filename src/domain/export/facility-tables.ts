import { createReferenceColumns, ENCLOSURE_COLUMNS, type CsvTables } from './csv-table';
import { formatChoice, formatLocalTime } from './csv-text';

export const FACILITY_TABLES: CsvTables<
  'enclosure' | 'envReading' | 'inventoryItem' | 'stockAdjustment' | 'setting'
> = {
  enclosure: {
    name: 'Enclosures',
    sortField: 'rackName',
    columns: {
      Rack: (row) => row.rackName,
      Name: (row) => row.name,
      Kind: (row) => formatChoice(row.kind),
      'Minimum temperature (°C)': (row) => row.targetTempMinC,
      'Maximum temperature (°C)': (row) => row.targetTempMaxC,
      'Minimum humidity (%)': (row) => row.targetHumMin,
      'Maximum humidity (%)': (row) => row.targetHumMax,
    },
  },
  envReading: {
    name: 'Readings',
    sortField: 'at',
    columns: {
      Date: (row) => formatLocalTime(row.at),
      ...ENCLOSURE_COLUMNS,
      'Temperature (°C)': (row) => row.tempC,
      'Humidity (%)': (row) => row.humidity,
    },
  },
  inventoryItem: {
    name: 'Inventory',
    sortField: 'name',
    columns: {
      Name: (row) => row.name,
      Category: (row) => formatChoice(row.category),
      Quantity: (row, { getStockQuantity }) => getStockQuantity(row.id),
      Unit: (row) => row.unit,
      'Low at': (row) => row.lowThreshold,
      'Expiry date': (row) => row.expiresOn,
    },
  },
  stockAdjustment: {
    name: 'Stock changes',
    sortField: 'adjustedAt',
    columns: {
      Date: (row) => formatLocalTime(row.adjustedAt),
      ...createReferenceColumns('Stock item', 'inventoryItemId', 'getItemName'),
      Change: (row) => row.quantityDelta,
      'Counted quantity': (row) => row.countedQuantity,
      'Feeding record ID': (row) => row.feedingId,
    },
  },
  setting: {
    name: 'Settings',
    sortField: 'key',
    columns: { Setting: (row) => row.key, Value: (row) => row.value },
  },
};
