import { logFailure } from '@/services/logging';

/** A change to the shape of a stored record raises this and migrates it in `decodeRecord`. */
const FORMAT_VERSION = 1;

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null for a missing or unreadable record, so that the app starts clean. */
export function decodeRecord<Data>(
  text: string | null,
  parseData: (data: unknown) => Data,
): Data | null {
  if (text === null) return null;
  try {
    const { version, data } = JSON.parse(text);
    if (version !== FORMAT_VERSION)
      throw new RangeError(`Expected version ${FORMAT_VERSION}, received ${version}`);
    return parseData(data);
  } catch (error) {
    // Parser messages quote the record, which can hold a name or a token.
    logFailure('Reading a stored record')(error instanceof Error ? error.name : typeof error);
    return null;
  }
}
