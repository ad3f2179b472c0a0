import type { VerdictResponse } from '@/types/api';

export interface VerdictResultProps {
  response: VerdictResponse;
  timezone: string;
  onClose(): void;
}
