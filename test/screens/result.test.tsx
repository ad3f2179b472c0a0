import { fireEvent, screen } from '@testing-library/react-native';

import { getTotalsLabel, pressControl } from '../support/actions';
import { SOUTH_GATE, type Pass } from '../support/builders';
import { MINUTE_MS } from '../support/clock';
import { PHOTO_URL } from '../support/fakeApi/checks';
import { launchApp } from '../support/renderApp';
import { advanceTime } from '../support/waiting';

async function showResult(overrides?: Partial<Pass>) {
  const app = await launchApp();
  const pass = app.api.addPass(overrides);
  await app.scan(pass.token);
  return { app, pass };
}

it('shows a spinner while the pass is being verified', async () => {
  const app = await launchApp();
  app.api.failNext('/verify', { delayMs: 1000 });

  await app.showFrame(app.api.addPass().token);

  expect(screen.getByText('Checking pass…')).toBeOnTheScreen();
});

describe('ALLOW', () => {
  it('shows the name, category and session', async () => {
    await showResult({ attendeeName: 'Li Wei', category: 'Press', sessionLabel: 'Morning' });

    for (const text of ['ALLOW', 'Li Wei', 'Press', 'Morning']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('raises the allow total by 1', async () => {
    await showResult();

    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('closes itself after 3 s', async () => {
    await showResult();

    await advanceTime(2900);
    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.queryByText('ALLOW')).toBeNull();
  });

  it('closes on a tap anywhere', async () => {
    await showResult();

    fireEvent.press(screen.getByText('Amara Diallo'));

    expect(screen.queryByText('ALLOW')).toBeNull();
  });

  it('stays open and says "Paused" while it is held', async () => {
    await showResult();

    fireEvent(screen.getByText('ALLOW'), 'pressIn');
    fireEvent(screen.getByText('ALLOW'), 'longPress');
    await advanceTime(10_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('continues the countdown from where a hold paused it', async () => {
    await showResult();
    await advanceTime(2000);
    fireEvent(screen.getByText('ALLOW'), 'pressIn');
    await advanceTime(10_000);

    fireEvent(screen.getByText('ALLOW'), 'pressOut');

    await advanceTime(900);
    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.queryByText('ALLOW')).toBeNull();
  });

  it('stays open while its button is held', async () => {
    await showResult();

    fireEvent(screen.getByRole('button', { name: 'Next scan' }), 'longPress');
    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('has no repeat-entry notice on the first entry', async () => {
    await showResult();

    expect(screen.queryByText('Already allowed here')).toBeNull();
  });

  it('says how long ago the pass was last allowed here', async () => {
    const { app, pass } = await showResult();
    await pressControl('Next scan');
    await advanceTime(12 * MINUTE_MS);

    await app.scan(pass.token);

    expect(screen.getByText('Already allowed here')).toBeOnTheScreen();
    expect(screen.getByText('12 min ago')).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  const getPhoto = () => screen.getByLabelText('Attendee photo');

  it('loads from the signed URL', async () => {
    await showResult();

    expect(getPhoto()).toHaveProp('source', [{ uri: PHOTO_URL }]);
  });

  it('does not delay the verdict', async () => {
    await showResult();

    expect(screen.getByText('Loading photo…')).toBeOnTheScreen();
    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
  });

  it('replaces its placeholder once it has loaded', async () => {
    await showResult();

    fireEvent(getPhoto(), 'load', { nativeEvent: {} });

    expect(screen.queryByText('Loading photo…')).toBeNull();
    expect(getPhoto()).toBeVisible();
  });

  it('says that it did not load', async () => {
    await showResult();

    fireEvent(getPhoto(), 'error', { nativeEvent: { error: 'HTTP 403' } });

    expect(screen.getByText('Photo did not load')).toBeOnTheScreen();
  });

  it('says that the pass has none', async () => {
    await showResult({ photoUrl: null });

    expect(screen.getByText('No photo on file')).toBeOnTheScreen();
  });
});

describe('DENY', () => {
  it.each<[string, Partial<Pass>]>([
    ['Pass revoked', { status: 'revoked' }],
    ['Pass suspended', { status: 'suspended' }],
    ['Pass is for another event', { eventId: 'another-event' }],
    ['No access to this zone', { zoneIds: [SOUTH_GATE.id] }],
    ['Not valid until 18:30', { validFrom: '2027-06-15T16:30:00.000Z' }],
    ['Pass expired', { validTo: '2027-06-15T11:00:00.000Z' }],
  ])('shows the reason "%s"', async (expectedReason, overrides) => {
    await showResult(overrides);

    expect(screen.getByText('DENY')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('shows the reason "Pass not recognised"', async () => {
    const app = await launchApp();

    await app.scan('NO_SUCH_PASS');

    expect(screen.getByText('DENY')).toBeOnTheScreen();
    expect(screen.getByText('Pass not recognised')).toBeOnTheScreen();
  });

  it('shows the name when it is known', async () => {
    await showResult({ status: 'revoked', attendeeName: 'Li Wei' });

    expect(screen.getByText('Li Wei')).toBeOnTheScreen();
  });

  it('adds the date when the pass becomes valid on a later day', async () => {
    await showResult({ validFrom: '2027-06-16T07:00:00.000Z' });

    expect(screen.getByText('Wednesday 16 June')).toBeOnTheScreen();
  });

  it('raises the deny total by 1', async () => {
    await showResult({ status: 'revoked' });

    expect(getTotalsLabel()).toBe('0 allowed, 1 denied');
  });

  it('does not close itself', async () => {
    await showResult({ status: 'revoked' });

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('DENY')).toBeOnTheScreen();
  });

  it('ignores a tap outside "Next scan"', async () => {
    await showResult({ status: 'revoked' });
    await advanceTime(1000);

    fireEvent.press(screen.getByText('Pass revoked'));

    expect(screen.getByText('DENY')).toBeOnTheScreen();
  });

  it('closes on "Next scan"', async () => {
    await showResult({ status: 'revoked' });

    await pressControl('Next scan');

    expect(screen.queryByText('DENY')).toBeNull();
  });
});

describe('a tap that was aimed at the previous screen', () => {
  it('does not dismiss a DENY', async () => {
    await showResult({ status: 'revoked' });

    fireEvent.press(screen.getByRole('button', { name: 'Next scan' }));

    expect(screen.getByText('DENY')).toBeOnTheScreen();
  });

  it('does not open Manual entry when an ALLOW has just closed itself', async () => {
    await showResult();
    await advanceTime(3000);

    fireEvent.press(screen.getByRole('button', { name: 'Manual entry' }));
    await advanceTime(1000);

    expect(screen.queryByLabelText('Pass token')).toBeNull();
  });
});
