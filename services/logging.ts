/** Logs the failure of an operation that the guard's work does not depend on. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed: ${String(error)}`);
}
