import type { Check } from '@/types/api';
import type { CheckFilter, PendingCheck } from '@/types/checks';

export type CheckRow = Check | PendingCheck;

interface CheckSources {
  pendingChecks: PendingCheck[];
  localChecks: Check[];
  /** Newest first. */
  serverChecks: Check[];
  hasMoreServerChecks: boolean;
}

/**
 * Lists each check once, newest first. While the server has more pages, the list ends at the
 * last loaded server row, so that an incomplete local history leaves no gap in it.
 */
export function mergeCheckRows(sources: CheckSources, filter: CheckFilter): CheckRow[] {
  const { pendingChecks, localChecks, serverChecks, hasMoreServerChecks } = sources;
  const oldestScannedAt = (hasMoreServerChecks && serverChecks.at(-1)?.scannedAt) || '';

  const rowsById = new Map<string, CheckRow>();
  for (const row of [...pendingChecks, ...localChecks, ...serverChecks]) rowsById.set(row.id, row);

  // UTC timestamps in one format sort as text.
  return [...rowsById.values()]
    .filter((row) => row.scannedAt >= oldestScannedAt)
    .filter((row) => filter === 'all' || ('verdict' in row && row.verdict === filter))
    .sort((first, second) => (first.scannedAt < second.scannedAt ? 1 : -1));
}
