/** Logs an error that the caller has handled. `operation` names the call that failed. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
