import { fireEvent, screen } from '@testing-library/react-native';

import { CANNOT_VERIFY, pressControl } from '../support/actions';
import { hashToken } from '../support/builders';
import { launchApp, type App } from '../support/renderApp';
import { advanceTime, waitUntil } from '../support/waiting';

const INPUT_LABEL = 'Hardware scanner input';

const launchWithReader = () => launchApp({ preferences: { isHardwareScannerEnabled: true } });

function submitText(text: string) {
  fireEvent(screen.getByLabelText(INPUT_LABEL), 'submitEditing', { nativeEvent: { text } });
}

/** Types one character at a time after `remainingText`, then sends CR. */
function typeCode(code: string, remainingText = '') {
  for (let length = 1; length <= code.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), remainingText + code.slice(0, length));
  }
  submitText(remainingText + code);
}

/** The LF of a CR LF submits the input a second time, after it was cleared. */
function sendCode(code: string) {
  typeCode(code);
  submitText('');
}

async function readCode(app: App, code: string) {
  sendCode(code);
  await app.waitUntilIdle();
}

it('has no input until its switch is on', async () => {
  await launchApp();
  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();

  await pressControl('Settings');
  await pressControl('Hardware scanner', 'switch');
  await pressControl('Back');

  expect(screen.getByLabelText(INPUT_LABEL)).toBeOnTheScreen();
});

it('types into a focused input that opens no soft keyboard', async () => {
  await launchWithReader();

  expect(screen.getByLabelText(INPUT_LABEL).props).toMatchObject({
    autoFocus: true,
    showSoftInputOnFocus: false,
    submitBehavior: 'submit',
  });
});

it('does not take the focus from another screen', async () => {
  await launchWithReader();

  await pressControl('Manual entry');

  expect(screen.queryByLabelText(INPUT_LABEL, { includeHiddenElements: true })).toBeNull();
});

it('makes one camera check of GATE_0042 and CR LF', async () => {
  const app = await launchWithReader();

  await readCode(app, 'GATE_0042');

  expect(app.api.getChecks()).toMatchObject([
    { tokenHash: hashToken('GATE_0042'), inputMethod: 'camera' },
  ]);
});

it('reports no error for the LF', async () => {
  const app = await launchWithReader();

  await readCode(app, app.api.addPass().token);

  expect(app.device.tones).toEqual(['allow']);
});

describe('when the phone does not clear the input in time', () => {
  it('reports no error for the LF', async () => {
    const app = await launchWithReader();
    const { token } = app.api.addPass();

    typeCode(token);
    submitText(token);
    await app.waitUntilIdle();

    expect(app.device.tones).toEqual(['allow']);
  });

  it('reads the next code without the remaining text', async () => {
    const app = await launchWithReader();
    const { token } = app.api.addPass();
    typeCode(token);
    await app.waitUntilIdle();

    typeCode(app.api.addPass({ attendeeName: 'Li Wei' }).token, token);
    await app.waitUntilIdle();

    expect(screen.getByText('Li Wei')).toBeOnTheScreen();
  });
});

it('reads in full a code that starts with the previous code', async () => {
  const app = await launchWithReader();
  typeCode(app.api.addPass({ token: 'GATE_004' }).token);
  await app.waitUntilIdle();

  typeCode(app.api.addPass({ token: 'GATE_0042', attendeeName: 'Li Wei' }).token);
  await app.waitUntilIdle();

  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
});

it('replaces an ALLOW with the next pass at once', async () => {
  const app = await launchWithReader();
  await readCode(app, app.api.addPass().token);

  await readCode(app, app.api.addPass({ attendeeName: 'Li Wei' }).token);

  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
});

it('gives the replacing ALLOW its own 3 s', async () => {
  const app = await launchWithReader();
  await readCode(app, app.api.addPass().token);
  await advanceTime(2000);
  await readCode(app, app.api.addPass({ attendeeName: 'Li Wei' }).token);

  await advanceTime(2000);

  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
});

it('reports a second read of the same pass instead of counting it', async () => {
  const app = await launchWithReader();
  const { token } = app.api.addPass();
  await readCode(app, token);

  await readCode(app, token);

  expect(screen.getByText('This pass was just scanned')).toBeOnTheScreen();
  expect(app.api.getChecks()).toHaveLength(1);
});

describe.each<[string, string, (app: App) => Promise<void>]>([
  [
    'a verification',
    'ALLOW',
    async (app) => {
      app.api.failNext('/verify', { delayMs: 1000 });
      await app.showFrame(app.api.addPass().token);
      await waitUntil(() => expect(app.api.getChecks()).toHaveLength(1));
    },
  ],
  ['a DENY', 'DENY', (app) => readCode(app, 'NO_SUCH_PASS')],
  [
    'the grey screen',
    CANNOT_VERIFY,
    async (app) => {
      app.api.failNext('/verify', 'dropRequest');
      await readCode(app, app.api.addPass().token);
    },
  ],
])('a read during %s', (_stateName, expectedResultText, startFirstScan) => {
  async function readDuringState() {
    const app = await launchWithReader();
    await startFirstScan(app);
    const earlierToneCount = app.device.tones.length;
    sendCode(app.api.addPass().token);
    await advanceTime(1000);
    await app.waitUntilIdle();
    return { app, earlierToneCount };
  }

  it('gets the error tone and "Scan again"', async () => {
    const { app, earlierToneCount } = await readDuringState();

    expect(app.device.tones[earlierToneCount]).toBe('error');
    expect(screen.getByText('Scan again')).toBeOnTheScreen();
  });

  it('is not verified, and leaves the first Result on screen', async () => {
    const { app } = await readDuringState();

    expect(app.api.getRequests('/verify')).toHaveLength(1);
    expect(screen.getByText(expectedResultText)).toBeOnTheScreen();
  });
});
