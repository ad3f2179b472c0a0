import { screen } from '@testing-library/react-native';

import { getTotalsLabel, pressControl } from '../support/actions';
import { launchApp, renderApp } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { setAppState } from '../support/system';
import { waitUntil } from '../support/waiting';

describe('with the socket connected', () => {
  it('shows the totals that the socket sends', async () => {
    const { api, guard } = await launchApp();

    api.realtime.publishTotals(guard, {
      shiftId: api.getOpenShift().id,
      allowCount: 7,
      denyCount: 2,
    });

    await waitUntil(() => expect(getTotalsLabel()).toBe('7 allowed, 2 denied'));
  });

  it('never lowers a total', async () => {
    const { api, guard } = await launchApp();
    const shiftId = api.getOpenShift().id;

    api.realtime.publishTotals(guard, { shiftId, allowCount: 7, denyCount: 0 });
    api.realtime.publishTotals(guard, { shiftId, allowCount: 6, denyCount: 1 });

    await waitUntil(() => expect(getTotalsLabel()).toBe('7 allowed, 1 denied'));
  });

  it("ignores another shift's totals", async () => {
    const { api, guard } = await launchApp();
    const shiftId = api.getOpenShift().id;

    api.realtime.publishTotals(guard, { shiftId: 'earlier-shift', allowCount: 9, denyCount: 9 });
    api.realtime.publishTotals(guard, { shiftId, allowCount: 1, denyCount: 0 });

    await waitUntil(() => expect(getTotalsLabel()).toBe('1 allowed, 0 denied'));
  });

  it('does not poll on focus', async () => {
    const app = await launchApp();
    const requestCount = app.api.getRequests('/checks').length;

    await setAppState('background');
    await setAppState('active');
    await app.waitUntilIdle();

    expect(app.api.getRequests('/checks')).toHaveLength(requestCount);
  });
});

describe('with the socket down', () => {
  async function launchWithoutSocket() {
    const scenario = await createScenario();
    scenario.api.realtime.setEnabled(false);
    return renderApp(scenario);
  }

  it('still shows the verdict and its totals', async () => {
    const app = await launchWithoutSocket();

    await app.scan(app.api.addPass().token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('polls the totals when the app returns to the foreground', async () => {
    const app = await launchWithoutSocket();
    await setAppState('background');
    app.api.addCheck();

    await setAppState('active');

    await waitUntil(() => expect(getTotalsLabel()).toBe('1 allowed, 0 denied'));
  });

  it('polls the totals when the Scanner regains focus', async () => {
    const app = await launchWithoutSocket();
    await pressControl('Settings');
    app.api.addCheck();

    await pressControl('Back');

    await waitUntil(() => expect(getTotalsLabel()).toBe('1 allowed, 0 denied'));
  });

  it('connects again after the server refused the handshake', async () => {
    const { api } = await launchWithoutSocket();

    api.realtime.setEnabled(true);

    // The refusal arrives at an unknown moment, and the reconnect timer starts only then.
    await waitUntil(() => expect(api.realtime.getSocketCount()).toBe(1), { stepMs: 100 });
  });
});
