import { openNodeSqlConnection } from '@dev/testing/node-sql-connection';

import { createCachingConnection, MAX_STATEMENT_COUNT } from '../caching-connection';

/** A statement returns its parameters as rows, and fails without any. */
function createLoggedConnection() {
  const preparedSql = [];
  const finalizedSql = [];
  const connection = createCachingConnection({
    async prepare(sql) {
      preparedSql.push(sql);
      return {
        async execute(parameters) {
          if (parameters.length === 0) throw new Error('database or disk is full');
          return parameters;
        },
        async finalize() {
          finalizedSql.push(sql);
        },
      };
    },
    close: async () => {},
  });
  return { connection, preparedSql, finalizedSql };
}

test('a repeated statement is prepared once', async () => {
  const { connection, preparedSql } = createLoggedConnection();
  await connection.query('first', [1]);
  await connection.query('first', [2]);

  expect(preparedSql).toEqual(['first']);
});

test('a reused statement runs with its new parameters', async () => {
  const connection = openNodeSqlConnection();
  await connection.query('select ? as name', ['Juniper']);

  expect(await connection.query('select ? as name', ['Atlas'])).toEqual([{ name: 'Atlas' }]);
});

test('concurrent queries do not share a statement', async () => {
  const { connection, preparedSql } = createLoggedConnection();
  await connection.query('first', [1]);
  await Promise.all([connection.query('first', [2]), connection.query('first', [3])]);

  expect(preparedSql).toEqual(['first', 'first']);
});

test('a failed statement is finalized', async () => {
  const { connection, finalizedSql } = createLoggedConnection();

  await expect(connection.query('first', [])).rejects.toThrow('disk is full');
  expect(finalizedSql).toEqual(['first']);
});

test('the least recently used statement is finalized when the cache is full', async () => {
  const { connection, finalizedSql } = createLoggedConnection();
  for (const sql of ['first', 'second', 'first']) await connection.query(sql, [1]);
  for (let count = 2; count <= MAX_STATEMENT_COUNT; count += 1) {
    await connection.query(`select ${count}`, [1]);
  }

  expect(finalizedSql).toEqual(['second']);
});
