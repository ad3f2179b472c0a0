import { z } from 'zod';
import { platformIdSchema, uuidSchema } from '../../http/field-schemas.js';

export const openShiftRequestSchema = z
  .object({ id: uuidSchema, eventId: platformIdSchema, zoneId: platformIdSchema })
  .meta({ id: 'OpenShiftRequest' });
export type OpenShiftRequest = z.infer<typeof openShiftRequestSchema>;

export const shiftSchema = z
  .object({
    id: z.uuid(),
    userId: z.string(),
    eventId: z.string(),
    zoneId: z.string(),
    startedAt: z.date(),
    endedAt: z.date().nullable(),
    allowCount: z.int(),
    denyCount: z.int(),
  })
  .meta({ id: 'Shift' });
export type Shift = z.infer<typeof shiftSchema>;

export const shiftTotalsSchema = z
  .object({ shiftId: z.uuid(), allowCount: z.int(), denyCount: z.int() })
  .meta({ id: 'ShiftTotals', description: 'Also the payload of the `shift:totals` socket event' });
export type ShiftTotals = z.infer<typeof shiftTotalsSchema>;
