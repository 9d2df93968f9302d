const NETWORK_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/**
 * A broken connection; no disk, memory or free slot; a shutdown or start-up; a
 * standby that cannot write; a deadlock; and a deadline for a lock, statement or transaction.
 */
const POSTGRES_CODE = /^(08...|53...|57P0[123]|25006|40P01|55P03|57014|25P03)$/;
/** The driver's own errors have no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether a failure came from the database being away or held up, so that the same request may work soon. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? String(error.code) : "";
  return (
    NETWORK_CODE.test(code) ||
    POSTGRES_CODE.test(code) ||
    DRIVER_MESSAGE.test(error.message) ||
    isOutage(error.cause)
  );
}
