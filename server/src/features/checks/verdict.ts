import type { PassStatus, Reason } from '../../domain.js';
import type { CheckOutcome } from './checks.schemas.js';

export interface Pass {
  eventId: string;
  attendeeName: string;
  category: string;
  sessionLabel: string;
  status: PassStatus;
  validFrom: Date;
  validTo: Date;
  zoneIds: string[];
}

interface VerdictInput {
  pass: Pass | null;
  zone: { id: string; eventId: string; allowedCategories: string[] };
  now: Date;
}

export function evaluateVerdict(input: VerdictInput): CheckOutcome {
  const reason = findReason(input);
  // A guard never learns anything about a pass of another event.
  const disclosedPass = reason === 'WRONG_EVENT' ? null : input.pass;
  return {
    verdict: reason === 'OK' ? 'ALLOW' : 'DENY',
    reason,
    attendeeName: disclosedPass?.attendeeName ?? null,
    category: disclosedPass?.category ?? null,
    sessionLabel: disclosedPass?.sessionLabel ?? null,
    validFrom: reason === 'NOT_YET_VALID' && disclosedPass ? disclosedPass.validFrom : null,
  };
}

/** The first rule that fails is the reason, so the order is part of the contract. */
function findReason({ pass, zone, now }: VerdictInput): Reason {
  if (!pass) return 'UNKNOWN_PASS';
  if (pass.eventId !== zone.eventId) return 'WRONG_EVENT';
  if (pass.status === 'revoked') return 'REVOKED';
  if (pass.status === 'suspended') return 'SUSPENDED';
  if (now < pass.validFrom) return 'NOT_YET_VALID';
  if (now >= pass.validTo) return 'EXPIRED';
  if (!pass.zoneIds.includes(zone.id)) return 'WRONG_ZONE';
  if (!isCategoryAllowed(pass.category, zone.allowedCategories)) return 'WRONG_ZONE';
  return 'OK';
}

function isCategoryAllowed(category: string, allowedCategories: string[]): boolean {
  return (
    allowedCategories.length === 0 ||
    allowedCategories.map(normalizeCategory).includes(normalizeCategory(category))
  );
}

function normalizeCategory(category: string): string {
  return category.trim().normalize().toLowerCase();
}
