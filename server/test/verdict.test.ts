import { describe, expect, it } from 'vitest';
import { evaluateVerdict, type Pass } from '../src/features/checks/verdict.js';

const now = new Date('2026-07-01T12:00:00Z');
const justAfterNow = new Date('2026-07-01T12:00:00.001Z');
const zone = { id: 'a', eventId: 'festival', allowedCategories: [] };

function buildPass(overrides: Partial<Pass> = {}): Pass {
  return {
    eventId: 'festival',
    attendeeName: 'Amara Okafor',
    category: 'Press',
    sessionLabel: 'Day 1',
    status: 'active',
    validFrom: new Date('2026-07-01T08:00:00Z'),
    validTo: new Date('2026-07-01T20:00:00Z'),
    zoneIds: ['a'],
    ...overrides,
  };
}

describe('evaluateVerdict', () => {
  it.each<[string, Partial<Pass>, string]>([
    ['another event before revoked', { eventId: 'other', status: 'revoked' }, 'WRONG_EVENT'],
    ['another event before suspended', { eventId: 'other', status: 'suspended' }, 'WRONG_EVENT'],
    ['revoked before not yet valid', { status: 'revoked', validFrom: justAfterNow }, 'REVOKED'],
    ['revoked before expired', { status: 'revoked', validTo: now }, 'REVOKED'],
    [
      'suspended before not yet valid',
      { status: 'suspended', validFrom: justAfterNow },
      'SUSPENDED',
    ],
    ['suspended before expired', { status: 'suspended', validTo: now }, 'SUSPENDED'],
    ['not yet valid before the zone', { validFrom: justAfterNow, zoneIds: ['b'] }, 'NOT_YET_VALID'],
    ['expired before the zone', { validTo: now, zoneIds: ['b'] }, 'EXPIRED'],
  ])('reports %s', (_name, overrides, expectedReason) => {
    expect(evaluateVerdict({ pass: buildPass(overrides), zone, now }).reason).toBe(expectedReason);
  });

  it.each<[string, Partial<Pass>]>([
    ['exactly at validFrom', { validFrom: now }],
    ['one millisecond before validTo', { validTo: justAfterNow }],
  ])('allows a pass %s', (_name, overrides) => {
    expect(evaluateVerdict({ pass: buildPass(overrides), zone, now }).verdict).toBe('ALLOW');
  });

  it('opens no zone for a pass without zones', () => {
    const pass = buildPass({ zoneIds: [] });

    expect(evaluateVerdict({ pass, zone, now }).reason).toBe('WRONG_ZONE');
  });

  it('compares categories trimmed and case-insensitively', () => {
    const pass = buildPass({ category: ' vip' });
    const lounge = { ...zone, allowedCategories: ['Artist', 'VIP '] };

    expect(evaluateVerdict({ pass, zone: lounge, now }).verdict).toBe('ALLOW');
  });

  it('needs the zone on the pass even when the category is allowed', () => {
    const pass = buildPass({ category: 'VIP', zoneIds: ['b'] });
    const lounge = { ...zone, allowedCategories: ['VIP'] };

    expect(evaluateVerdict({ pass, zone: lounge, now }).reason).toBe('WRONG_ZONE');
  });

  it('withholds validFrom from other reasons than NOT_YET_VALID', () => {
    const pass = buildPass({ status: 'revoked', validFrom: justAfterNow });

    expect(evaluateVerdict({ pass, zone, now }).validFrom).toBeNull();
  });
});
