import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

/** libuv has four worker threads, and DNS lookups need one of them. */
const MAX_THREADS = 3;

/** Password hashing and photo conversion share half of the cores; the rest stay free for scans. */
export const limitCpuWork = pLimit(
  Math.min(MAX_THREADS, Math.max(1, Math.floor(availableParallelism() / 2))),
);
