export const queryKeys = {
  health: ['health'],
  events: ['events'],
  zones: ['zones'],
  shiftTotals: ['shiftTotals'],
  serverChecks: ['serverChecks'],
  localChecks: ['localChecks'],
} as const;
