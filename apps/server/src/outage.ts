const OUTAGE_ERROR_CODES = new Set([
  // PostgreSQL
  '25P03', // idle_in_transaction_session_timeout
  '40P01', // deadlock_detected: the transaction was rolled back, and a retry can succeed
  '53100', // disk_full
  '53300', // too_many_connections
  '57014', // query_canceled, by statement_timeout
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
  // Network
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  // File store
  'EACCES',
  'EDQUOT',
  'EIO',
  'ENOSPC',
  'ENOTDIR',
  'EROFS',
  // Nodemailer
  'EAUTH',
  'ECONNECTION',
  'EDNS',
  'ESOCKET',
  'ETLS',
]);

/** pg gives its own connection errors no code. */
const DRIVER_OUTAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect|timeout expired)/;

/** Whether `error` means that the database, the file store or the mail server is unavailable. */
export function isOutageError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const {
    code = '',
    syscall,
    responseCode = 0,
  } = error as NodeJS.ErrnoException & { responseCode?: number };
  const isTransientSmtpReply = responseCode >= 400 && responseCode < 500;
  return (
    OUTAGE_ERROR_CODES.has(code) ||
    syscall === 'connect' ||
    isTransientSmtpReply ||
    DRIVER_OUTAGE_PATTERN.test(error.message)
  );
}
