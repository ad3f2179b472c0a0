import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/actions';
import { hashToken } from '../support/builders';
import { launchApp } from '../support/renderApp';
import { advanceTime, findText } from '../support/waiting';

describe('a pass that stays in view', () => {
  it('is one check after 10 s', async () => {
    const app = await launchApp();

    await app.holdInView(app.api.addPass().token, 10_000);

    expect(app.api.getChecks()).toHaveLength(1);
  });

  it('is reported as just scanned once its Result has closed', async () => {
    const app = await launchApp();

    await app.holdInView(app.api.addPass().token, 4000);

    expect(screen.getByText('This pass was just scanned')).toBeOnTheScreen();
  });

  it('does not replace "Scan again" after its check was refused', async () => {
    const app = await launchApp();
    app.api.failNext('/verify', { refusal: 'CHECK_CONFLICT' });

    await app.holdInView(app.api.addPass().token, 1000);

    expect(screen.getByText('Scan again')).toBeOnTheScreen();
  });

  it('is not verified again when a DENY closes after the lens was covered', async () => {
    const app = await launchApp();
    const { token } = app.api.addPass({ status: 'revoked' });
    await app.scan(token);
    await advanceTime(10_000);
    await pressControl('Next scan');

    await app.scan(token);

    expect(app.api.getChecks()).toHaveLength(1);
  });
});

describe('a pass that is removed for 5 s and shown again', () => {
  async function scanTwice() {
    const app = await launchApp();
    const { token } = app.api.addPass();
    await app.scan(token);
    await advanceTime(3000);
    await advanceTime(2000);
    await app.scan(token);
    return app;
  }

  it('is a second check', async () => {
    const app = await scanTwice();

    expect(app.api.getChecks()).toHaveLength(2);
  });

  it('shows the repeat-entry notice', async () => {
    await scanTwice();

    expect(screen.getByText('Already allowed here')).toBeOnTheScreen();
  });
});

describe('another pass under the Result', () => {
  async function showPassUnderResult() {
    const app = await launchApp();
    const nextPass = app.api.addPass({ attendeeName: 'Li Wei' });
    await app.scan(app.api.addPass({ attendeeName: 'Amara Diallo' }).token);
    await app.holdInView(nextPass.token, 1000);
    return { app, nextPass };
  }

  it('does not replace the Result', async () => {
    await showPassUnderResult();

    expect(screen.getByText('Amara Diallo')).toBeOnTheScreen();
  });

  it('is verified on the first frame after the Result closes', async () => {
    const { app, nextPass } = await showPassUnderResult();
    await pressControl('Next scan');

    await app.scan(nextPass.token);

    expect(screen.getByText('Li Wei')).toBeOnTheScreen();
  });

  it('is never verified when it leaves before the Result closes', async () => {
    const { app } = await showPassUnderResult();
    await pressControl('Next scan');

    await app.showFrame();
    await advanceTime(10_000);
    await app.waitUntilIdle();

    expect(app.api.getChecks()).toMatchObject([{ attendeeName: 'Amara Diallo' }]);
  });
});

it('ignores reads while a verification is in progress', async () => {
  const app = await launchApp();
  await app.showFrame(app.api.addPass({ attendeeName: 'Amara Diallo' }).token);

  await app.scan(app.api.addPass({ attendeeName: 'Li Wei' }).token);

  expect(app.api.getChecks()).toMatchObject([{ attendeeName: 'Amara Diallo' }]);
});

describe('a frame with several codes', () => {
  it('asks for one pass at a time and verifies none', async () => {
    const app = await launchApp();

    await app.showFrame(app.api.addPass().token, app.api.addPass().token);
    await app.waitUntilIdle();

    expect(screen.getByText('Show one pass at a time')).toBeOnTheScreen();
    expect(app.api.getChecks()).toEqual([]);
  });

  it('is verified when the codes are equal', async () => {
    const app = await launchApp();
    const { token } = app.api.addPass();

    await app.showFrame(token, token);

    expect(await findText('ALLOW')).toBeOnTheScreen();
  });
});

it('denies a URL, a Wi-Fi code and 2,000 characters, then allows a valid pass', async () => {
  const app = await launchApp();
  const codes = ['https://example.com/?a=1', 'WIFI:T:WPA;S:Hall 1;P:päss;;', '7'.repeat(2000)];

  for (const code of codes) {
    await app.scan(code);
    expect(screen.getByText('Pass not recognised')).toBeOnTheScreen();
    await pressControl('Next scan');
  }
  await app.scan(app.api.addPass().token);

  expect(screen.getByText('ALLOW')).toBeOnTheScreen();
});

it('trims the whitespace around a code', async () => {
  const app = await launchApp();

  await app.scan(' GATE_0042\n');

  expect(app.api.getChecks()).toMatchObject([{ tokenHash: hashToken('GATE_0042') }]);
});
