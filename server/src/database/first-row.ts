/** For statements that always return a row, such as `INSERT ... RETURNING`. */
export function getFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
