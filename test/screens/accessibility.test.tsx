import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { CANNOT_VERIFY, openMyChecks, pressControl, submitCredentials } from '../support/actions';
import { launchApp, renderApp, type App } from '../support/renderApp';
import { createScenario, type ScenarioOptions } from '../support/scenario';
import { getAnnouncements, setWindowSize } from '../support/system';
import { advanceTime, findHeading, findText } from '../support/waiting';

const MIN_RESULT_FONT_SIZE = 24;
const MIN_TARGET_SIZE = 48;

type OpenScreen = (app: App) => Promise<unknown>;

const RESULTS: [string, OpenScreen][] = [
  ['ALLOW', (app) => app.scan(app.api.addPass().token)],
  [
    'ALLOW with a long name and the repeat-entry notice',
    async (app) => {
      const { token } = app.api.addPass({ attendeeName: 'Maximiliane '.repeat(10) });
      await app.scan(token);
      await pressControl('Next scan');
      await advanceTime(2000);
      await app.scan(token);
      await findText('Already allowed here');
    },
  ],
  ['DENY', (app) => app.scan(app.api.addPass({ validFrom: '2027-06-16T07:00:00.000Z' }).token)],
  [
    'Cannot verify',
    async (app) => {
      await app.setOnline(false);
      await app.scan(app.api.addPass().token);
    },
  ],
];

describe.each([
  { width: 320, height: 568, fontScale: 0.8 },
  { width: 430, height: 932, fontScale: 1 },
])('at $width × $height and font scale $fontScale', ({ fontScale, ...windowSize }) => {
  it.each(RESULTS)('%s has no text under 24 pt', async (_name, showResult) => {
    setWindowSize(windowSize);
    const scenario = await createScenario();
    scenario.device.state.fontScale = fontScale;
    await showResult(await renderApp(scenario));

    const texts = screen.getAllByText(/./);

    expect(texts.length).toBeGreaterThan(3);
    for (const { props } of texts) {
      expect(StyleSheet.flatten(props.style).fontSize).toBeGreaterThanOrEqual(MIN_RESULT_FONT_SIZE);
      // With either of these, the platform could draw the text smaller than its font size.
      expect(props.allowFontScaling).toBe(false);
      expect(props.adjustsFontSizeToFit).toBeUndefined();
    }
  });
});

describe('every control', () => {
  /** Views that respond to a tap, except a backdrop that repeats the action of a button. */
  function getTapTargets() {
    return screen.root
      .findAll(({ type, props }) => String(type) === 'View' && props.onClick && props.accessible)
      .filter((element) => !isHiddenFromAccessibility(element));
  }

  function getInputs() {
    return screen.root.findAll(({ type }) => String(type) === 'TextInput');
  }

  it.each<[string, ScenarioOptions['stage'], OpenScreen]>([
    ['Sign-in', 'newInstall', () => findHeading('Gatepost')],
    ['the language sheet', 'newInstall', () => pressControl('Language, English')],
    [
      'One-time code',
      'newInstall',
      ({ guard }) => submitCredentials(guard).then(() => findHeading('Enter your code')),
    ],
    ['the Event picker', 'signedIn', () => findText('Harbour Summit')],
    [
      'the Zone picker',
      'onShift',
      () => pressControl('Change location').then(() => findText('South Gate')),
    ],
    ['the Scanner', 'onShift', () => findHeading('North Gate')],
    ['Manual entry', 'onShift', () => pressControl('Manual entry')],
    ['My checks', 'onShift', openMyChecks],
    ['Settings', 'onShift', () => pressControl('Settings')],
    ...RESULTS.map(([name, showResult]): [string, 'onShift', OpenScreen] => [
      name,
      'onShift',
      showResult,
    ]),
  ])('on %s has a role, a label and a target of 48', async (_name, stage, openScreen) => {
    await openScreen(await launchApp({ stage }));

    const tapTargets = getTapTargets();

    expect(tapTargets).not.toHaveLength(0);
    for (const control of [...tapTargets, ...getInputs()]) expect(control).toHaveAccessibleName();
    for (const { props } of tapTargets) {
      const { minWidth, minHeight } = StyleSheet.flatten(props.style);
      expect(props.role).toMatch(/^(button|switch|radio)$/);
      expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
    }
  });
});

describe('the screen reader', () => {
  const getLastAnnouncement = () => getAnnouncements().at(-1);

  it('announces an ALLOW with its details', async () => {
    const app = await launchApp();

    await app.scan(app.api.addPass().token);

    expect(getLastAnnouncement()).toBe('ALLOW. Amara Diallo. Speaker. Opening keynote');
  });

  it('announces a DENY with its reason', async () => {
    const app = await launchApp();

    await app.scan('NO_SUCH_PASS');

    expect(getLastAnnouncement()).toBe('DENY. Pass not recognised');
  });

  it('announces the grey screen', async () => {
    const app = await launchApp();
    app.api.failNext('/verify', 'dropRequest');

    await app.scan(app.api.addPass().token);

    expect(getLastAnnouncement()).toBe(CANNOT_VERIFY);
  });

  it('announces the totals after the Result closes', async () => {
    const app = await launchApp();
    await app.scan(app.api.addPass().token);

    await pressControl('Next scan');

    expect(getLastAnnouncement()).toBe('1 allowed, 0 denied');
  });

  it('announces a sign-in error', async () => {
    const { guard } = await launchApp({ stage: 'newInstall' });

    await submitCredentials({ ...guard, password: `${guard.password}x` });
    await findText('Email or password is incorrect');

    expect(getLastAnnouncement()).toBe('Email or password is incorrect');
  });

  it('announces a field error', async () => {
    await launchApp();
    await pressControl('Manual entry');

    await pressControl('Check pass');

    expect(getLastAnnouncement()).toMatch(/^Use 6–64 letters/);
  });

  it.each(RESULTS)('skips the Scanner under %s', async (_name, showResult) => {
    await showResult(await launchApp());

    const scannerAction = screen.getByLabelText('Manual entry', { includeHiddenElements: true });

    expect(isHiddenFromAccessibility(scannerAction)).toBe(true);
  });

  it('skips the screen under a sheet', async () => {
    await launchApp();
    await pressControl('Settings');

    await pressControl('Theme, System');

    const settingsRow = screen.getByLabelText('Sounds', { includeHiddenElements: true });
    expect(isHiddenFromAccessibility(settingsRow)).toBe(true);
  });
});
