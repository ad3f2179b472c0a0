import { z } from 'zod';

const eventSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    venue: z.string(),
    startsAt: z.date(),
    endsAt: z.date(),
    timezone: z.string().meta({ example: 'Europe/Berlin' }),
  })
  .meta({ id: 'Event' });
export type Event = z.infer<typeof eventSchema>;

export const eventListSchema = z.object({ events: z.array(eventSchema) }).meta({ id: 'EventList' });

const zoneSchema = z
  .object({
    id: z.string(),
    eventId: z.string(),
    name: z.string(),
    allowedCategories: z.array(z.string()).meta({ description: 'Empty admits every category' }),
  })
  .meta({ id: 'Zone' });
export type Zone = z.infer<typeof zoneSchema>;

export const zoneListSchema = z.object({ zones: z.array(zoneSchema) }).meta({ id: 'ZoneList' });
