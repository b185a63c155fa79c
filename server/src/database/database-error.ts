import { getRootCause } from '../errors/error-cause.js';

/** SQLSTATE classes: connection, rollback, resources, object state and operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57)[0-9A-Z]{3}$/;
const NETWORK_ERROR_CODE =
  /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;
/** `pg` gives these errors no code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

export function isTransientDatabaseError(error: unknown): boolean {
  const { code = '', message } = getRootCause(error);
  return (
    TRANSIENT_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getRootCause(error).code === '23503';
}
