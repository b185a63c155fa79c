import type { KyselyPlugin } from 'kysely';

const JSON_COLUMNS = ['genes', 'repeatWeekdays'];

/**
 * Parses the columns that hold arrays. Kysely's ParseJSONResultsPlugin inspects every string,
 * so it would also parse a keeper's note that looks like JSON.
 */
export const jsonColumnsPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    const [firstRow = {}] = result.rows;
    for (const column of JSON_COLUMNS.filter((name) => name in firstRow)) {
      for (const row of result.rows) {
        const json = row[column];
        if (typeof json === 'string') row[column] = JSON.parse(json);
      }
    }
    return result;
  },
};
