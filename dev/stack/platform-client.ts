import createClient from 'openapi-fetch';

import type { components, paths } from '@/types/api.generated';

type Schemas = components['schemas'];

export type PlatformUser = Schemas['PlatformUser'] & { id: string };
export type PlatformEvent = Schemas['PlatformEvent'] & { id: string };
export type PlatformZone = Schemas['PlatformZone'] & { id: string };
export type PlatformPass = Schemas['PlatformPass'];
export type AuditCheck = Schemas['AuditCheck'];

/** The calls that an accreditation platform makes. Each rejects unless the server accepts it. */
export interface PlatformClient {
  putUser(user: PlatformUser): Promise<void>;
  putEvent(event: PlatformEvent, zones: PlatformZone[]): Promise<void>;
  /** An empty `zoneIds` assigns every zone. */
  assignGuard(eventId: string, userId: string, zoneIds: string[]): Promise<void>;
  putPasses(eventId: string, passes: PlatformPass[]): Promise<void>;
  /** The first 1,000 rows of the audit log, oldest first. */
  listChecks(eventId: string): Promise<AuditCheck[]>;
}

export function createPlatformClient(apiUrl: string, platformApiKey: string): PlatformClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${platformApiKey}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const problem = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${problem}`);
    },
  });

  return {
    async putUser({ id: userId, ...body }) {
      await client.PUT('/platform/users/{userId}', { params: { path: { userId } }, body });
    },

    async putEvent({ id: eventId, ...body }, zones) {
      await client.PUT('/platform/events/{eventId}', { params: { path: { eventId } }, body });
      for (const { id: zoneId, ...zone } of zones) {
        await client.PUT('/platform/events/{eventId}/zones/{zoneId}', {
          params: { path: { eventId, zoneId } },
          body: zone,
        });
      }
    },

    async assignGuard(eventId, userId, zoneIds) {
      await client.PUT('/platform/events/{eventId}/assignments/{userId}', {
        params: { path: { eventId, userId } },
        body: { role: 'security', zoneIds, active: true },
      });
    },

    async putPasses(eventId, passes) {
      const { data } = await client.PUT('/platform/events/{eventId}/passes', {
        params: { path: { eventId } },
        body: { passes },
      });
      if (data?.photoErrors.length) {
        throw new Error(`Event ${eventId} has photoErrors: ${JSON.stringify(data.photoErrors)}`);
      }
    },

    async listChecks(eventId) {
      const { data } = await client.GET('/platform/events/{eventId}/checks', {
        params: { path: { eventId }, query: { limit: 1000 } },
      });
      if (!data) throw new Error(`The audit log of event ${eventId} has no body`);
      return data.checks;
    },
  };
}
