import { describe, expect, it } from 'vitest';
import { createGuardOnShift, listChecks, scanToken } from './support/guard-fixtures.js';
import { startSecondInstance, startTestServer, type TestServer } from './support/test-server.js';

const OTHER_CHECK_COUNT = 2000;
/** PostgreSQL switches to a cached plan after five executions. */
const PLANNING_SCAN_COUNT = 8;

describe.each([
  ['has no statistics', 'select'],
  ['was analyzed', 'vacuum analyze'],
])('after a start on an empty checks table that %s', async (_name, maintenanceStatement) => {
  const server = await startTestServer();

  /** Ends the instance, since a backend reports its statistics at the latest when it exits. */
  async function countCheckRowsRead(instance: TestServer) {
    await instance.stop();
    const selectBackends = `
      select from pg_stat_activity
      where datname = current_database() and application_name = 'gatepost'`;
    await expect.poll(() => server.query(selectBackends)).toEqual([]);

    const [row] = await server.query(`
      select seq_tup_read + (select sum(idx_tup_read) from pg_stat_user_indexes where relid = t.relid)
        as count
      from pg_stat_user_tables t where relname = 'checks'`);
    return Number(row?.count);
  }

  it("a scan, its replay and the guard's list read no other guard's checks", async () => {
    const guard = await createGuardOnShift(server);
    const colleague = await createGuardOnShift(server, guard.eventId);
    await server.stop();
    await server.query('alter table checks set (autovacuum_enabled = false)');
    await server.query(maintenanceStatement);
    const instance = await startSecondInstance(server);
    const { checkId } = await scanToken(instance, guard);
    for (let count = 0; count < PLANNING_SCAN_COUNT; count += 1) {
      await scanToken(instance, guard, undefined, { checkId });
    }
    await server.query(
      `insert into checks (id, shift_id, user_id, event_id, zone_id, token_hash, input_method,
         scanned_at, checked_at, verdict, reason)
       select gen_random_uuid(), $1, $2, $3, 'a', n, 'camera', now(), now(), 'ALLOW', 'OK'
       from generate_series(1, $4::int) n`,
      [colleague.shiftId, colleague.id, guard.eventId, OTHER_CHECK_COUNT],
    );

    await scanToken(instance, guard);
    await scanToken(instance, guard, undefined, { checkId });
    await listChecks(instance, guard);

    expect(await countCheckRowsRead(instance)).toBeLessThan(OTHER_CHECK_COUNT);
  });
});
