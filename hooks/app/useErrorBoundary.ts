import { useState } from 'react';

/** Returns a function that passes an asynchronous error to the nearest error boundary. */
export function useErrorBoundary(): (error: unknown) => void {
  const [error, setError] = useState<unknown>(null);
  if (error) throw error;
  return setError;
}
