import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createCheckHistory } from '@/services/storage/checkHistory';

import { getRowLabels, openMyChecks, pressControl, queuePendingCheck } from '../support/actions';
import { buildCheck, EVENT, SOUTH_GATE } from '../support/builders';
import { SECOND_MS, START_TIME } from '../support/clock';
import { BAD_GATEWAY } from '../support/fakeApi/faults';
import { launchApp, type App } from '../support/renderApp';
import { advanceTime, findText, waitUntil } from '../support/waiting';

const ALLOW_ROW = 'Amara Diallo, ALLOW, North Gate, 13:10';
const DENY_ROW = 'Unknown pass, DENY, South Gate · Pass not recognised, 13:20';

async function openListWithTwoChecks() {
  const app = await launchApp();
  app.api.addCheck({ scannedAt: '2027-06-15T11:10:00.000Z' });
  app.api.addCheck({
    scannedAt: '2027-06-15T11:20:00.000Z',
    verdict: 'DENY',
    reason: 'UNKNOWN_PASS',
    attendeeName: null,
    zoneId: SOUTH_GATE.id,
    zoneName: SOUTH_GATE.name,
  });
  await openMyChecks(app);
  return app;
}

async function selectFilter(app: App, name: string) {
  await pressControl(name, 'radio');
  await app.waitUntilIdle();
}

it('lists the name, verdict, zone and time of each check, newest first', async () => {
  await openListWithTwoChecks();

  expect(getRowLabels()).toEqual([DENY_ROW, ALLOW_ROW]);
});

it('shows the totals of the shift', async () => {
  await openListWithTwoChecks();

  expect(screen.getByLabelText('Allowed this shift: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Denied this shift: 1')).toBeOnTheScreen();
});

it('lists once a check that both the phone and the server have', async () => {
  const app = await launchApp();
  await app.scan(app.api.addPass().token);
  await pressControl('Next scan');

  await openMyChecks(app);

  expect(getRowLabels()).toEqual(['Amara Diallo, ALLOW, North Gate, 14:00']);
});

it('shows a skeleton while the first page loads', async () => {
  const app = await launchApp();
  app.api.failNext('/checks', { delayMs: 3000 });

  await pressControl('My checks');

  expect(await waitUntil(() => screen.getByRole('progressbar'))).toBeOnTheScreen();
});

it('says when there are no checks', async () => {
  await openMyChecks(await launchApp());

  expect(screen.getByText('No checks yet today.')).toBeOnTheScreen();
});

describe('the filter', () => {
  it.each([
    ['Allow', ALLOW_ROW],
    ['Deny', DENY_ROW],
  ])('%s lists only that verdict', async (filterName, expectedRow) => {
    const app = await openListWithTwoChecks();

    await selectFilter(app, filterName);

    expect(getRowLabels()).toEqual([expectedRow]);
  });

  it('says when it matches no check', async () => {
    const app = await launchApp();
    app.api.addCheck();
    await openMyChecks(app);

    await selectFilter(app, 'Deny');

    expect(screen.getByText('No passes denied today.')).toBeOnTheScreen();
  });
});

describe('a pending check', () => {
  async function openListWithPendingCheck() {
    const app = await launchApp();
    app.api.failAlways('/verify', 'dropRequest');
    await queuePendingCheck(app);
    await openMyChecks(app);
    return app;
  }

  it('has a "Sending…" badge', async () => {
    await openListWithPendingCheck();

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('becomes a row with its verdict when it is answered', async () => {
    const app = await openListWithPendingCheck();
    app.api.clearFaults();

    await advanceTime(2000);
    await app.waitUntilIdle();

    expect(getRowLabels()).toEqual(['Amara Diallo, ALLOW, North Gate, 14:00']);
  });

  it('loses its badge when only the socket confirms it', async () => {
    const app = await openListWithPendingCheck();
    app.api.clearFaults();
    app.api.failAlways('/verify', 'dropResponse');

    await advanceTime(2000);

    await waitUntil(() =>
      expect(getRowLabels()).toEqual(['Waiting for verdict, North Gate, 14:00']),
    );
  });
});

describe('without an answer from the server', () => {
  it('lists the local history after a restart, and says so', async () => {
    const app = await launchApp();
    await app.scan(app.api.addPass().token);
    await app.setOnline(false);
    await app.restart();

    await openMyChecks(app);

    expect(getRowLabels()).toEqual(['Amara Diallo, ALLOW, North Gate, 14:00']);
    expect(screen.getByText(/Showing the checks saved on this phone/)).toBeOnTheScreen();
  });

  it('filters the checks that the server listed earlier', async () => {
    const app = await openListWithTwoChecks();
    await app.setOnline(false);

    await selectFilter(app, 'Deny');

    expect(getRowLabels()).toEqual([DENY_ROW]);
  });

  it('offers to try again when the phone has no checks', async () => {
    const app = await launchApp();
    app.api.addCheck();
    app.api.failNext('/checks', BAD_GATEWAY);
    await openMyChecks(app);
    expect(screen.getByText('Could not load your checks')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(await findText('Amara Diallo')).toBeOnTheScreen();
  });

  it('recovers by itself', async () => {
    const app = await launchApp();
    app.api.addCheck();
    app.api.failNext('/checks', BAD_GATEWAY);
    await openMyChecks(app);

    await advanceTime(5000);

    expect(await findText('Amara Diallo')).toBeOnTheScreen();
  });
});

describe('with 5,000 checks', () => {
  const checks = Array.from({ length: 5000 }, (_, index) =>
    buildCheck({
      scannedAt: new Date(Date.parse(START_TIME) - index * SECOND_MS).toISOString(),
      attendeeName: `Attendee ${index}`,
    }),
  );

  const getLoadedRows = () => screen.UNSAFE_getByType(FlatList).props.data;
  const scrollToEnd = () => fireEvent(screen.getByText('Attendee 0'), 'endReached');

  async function openServerList() {
    const app = await launchApp();
    for (const check of checks) app.api.addCheck(check);
    await openMyChecks(app);
    return app;
  }

  it('loads only the first page', async () => {
    await openServerList();

    expect(getLoadedRows()).toEqual(checks.slice(0, 100));
  });

  it('adds the next page at the end of the list', async () => {
    const app = await openServerList();

    scrollToEnd();
    await app.waitUntilIdle();

    expect(getLoadedRows()).toEqual(checks.slice(0, 200));
  });

  it('shows a spinner while the next page loads', async () => {
    const app = await openServerList();
    app.api.failNext('/checks', { delayMs: 3000 });

    scrollToEnd();

    expect(await waitUntil(() => screen.getByLabelText('Loading'))).toBeOnTheScreen();
  });

  it('renders only the top of a local history that has them all', async () => {
    const app = await launchApp();
    const history = createCheckHistory(app.device.storage.openStorage().keyValue);
    for (const check of checks) history.save(app.guard.user.id, check, EVENT.timezone);
    await app.setOnline(false);

    await openMyChecks(app);

    expect(getLoadedRows()).toHaveLength(5000);
    expect(getRowLabels().length).toBeLessThan(50);
  });
});

it('says offline that no saved check matches the filter', async () => {
  const app = await launchApp();
  await app.scan(app.api.addPass().token);
  await pressControl('Next scan');
  await app.setOnline(false);
  await openMyChecks(app);

  await pressControl('Deny', 'radio');

  expect(await findText('No passes denied today.')).toBeOnTheScreen();
});
