import {
  enableAppSwitcherProtection,
  nativeScreenCapture,
  phone,
  recreateWindow,
} from './fakes/expoModules';

import { createCaptureProtection } from '@/services/device/captureProtection';

import { describeOn } from './describeOn';

it('blocks screen capture', async () => {
  await createCaptureProtection().enable();

  expect(phone.isCaptureBlocked).toBe(true);
});

it('protects a recreated window', async () => {
  const captureProtection = createCaptureProtection();
  await captureProtection.enable();
  recreateWindow();

  await captureProtection.enable();

  expect(phone.isCaptureBlocked).toBe(true);
});

it('rejects while the app has no window', async () => {
  nativeScreenCapture.preventScreenCapture.mockRejectedValueOnce(new Error('No key window'));

  await expect(createCaptureProtection().enable()).rejects.toThrow('No key window');
});

describeOn('ios', () => {
  it('blurs the app switcher at full intensity', async () => {
    await createCaptureProtection().enable();

    expect(enableAppSwitcherProtection).toHaveBeenCalledWith(1);
  });

  it('registers the app switcher blur once', async () => {
    const captureProtection = createCaptureProtection();

    await captureProtection.enable();
    await captureProtection.enable();

    expect(enableAppSwitcherProtection).toHaveBeenCalledTimes(1);
  });
});
