import type { Response } from 'supertest';
import type { Problem } from '../../src/http/problem.js';

/** A response type as it arrives: dates are ISO 8601 strings. */
export type Json<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Json<Value[Key]> }
    : Value;

/** For a request that only arranges a test. */
export async function getSuccessBody(request: Promise<Response>): Promise<unknown> {
  const response = await request;
  if (!response.ok) throw new Error(`Expected 2xx, received ${response.status} ${response.text}`);
  return response.body;
}

/** "200" for a success, "403 OUT_OF_SCOPE" for a problem. */
export function getOutcome(response: Response): string {
  if (response.ok) return String(response.status);
  return `${response.status} ${(response.body as Problem).code}`;
}

export function countOutcomes(responses: Response[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function getInvalidFields(response: Response): string[] | undefined {
  return (response.body as Problem).errors?.map(({ field }) => field);
}

export function runInParallel<Result>(
  count: number,
  task: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}
