import {
  ANIMAL_COLUMNS,
  createReferenceColumns,
  type CsvColumns,
  type CsvTables,
} from './csv-table';
import { formatChoice, formatLocalTime } from './csv-text';

const SALE_COLUMNS: CsvColumns<{ saleId: string }> = {
  Currency: (row, { getSale }) => getSale(row.saleId)?.currency,
  Buyer: (row, { getSale }) => getSale(row.saleId)?.buyerLabel,
  'Sale record ID': (row) => row.saleId,
};

export const SALE_TABLES: CsvTables<'sale' | 'saleLine' | 'payment' | 'refund'> = {
  sale: {
    name: 'Sales',
    sortField: 'soldOn',
    columns: {
      Date: (row) => row.soldOn,
      Buyer: (row) => row.buyerLabel,
      Status: (row, { getSale }) => formatChoice(getSale(row.id)?.status ?? row.state),
      Total: (row, { getSale }) => getSale(row.id)?.total.toFixed(),
      Paid: (row, { getSale }) => getSale(row.id)?.paid.toFixed(),
      Refunded: (row, { getSale }) => getSale(row.id)?.refunded.toFixed(),
      Balance: (row, { getSale }) => getSale(row.id)?.balance.toFixed(),
      Currency: (row) => row.currency,
    },
  },
  saleLine: {
    name: 'Sale items',
    sortField: 'saleId',
    columns: {
      Description: (row) => row.description,
      ...ANIMAL_COLUMNS,
      Price: (row) => row.price,
      ...SALE_COLUMNS,
    },
  },
  payment: {
    name: 'Payments',
    sortField: 'at',
    columns: {
      Date: (row) => formatLocalTime(row.at),
      Method: (row) => row.method,
      Amount: (row) => row.amount,
      ...SALE_COLUMNS,
      // It differs from the sale's when another device changed that meanwhile.
      Currency: (row, { getSale }) => row.currency ?? getSale(row.saleId)?.currency,
    },
  },
  refund: {
    name: 'Refunds',
    sortField: 'at',
    columns: {
      Date: (row) => formatLocalTime(row.at),
      Reason: (row) => row.reason,
      ...createReferenceColumns('Returned animal', 'returnedAnimalId', 'getAnimalName'),
      Amount: (row) => row.amount,
      ...SALE_COLUMNS,
    },
  },
};
