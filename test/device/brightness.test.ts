import { nativeBrightness, phone, SYSTEM_BRIGHTNESS } from './fakes/expoModules';

import { createBrightness } from '@/services/device/brightness';

import { describeOn } from './describeOn';

it('raises the brightness to the maximum', async () => {
  await createBrightness().raise();

  expect(phone.brightness).toBe(1);
});

it('restores the original brightness after repeated raises', async () => {
  const brightness = createBrightness();
  await brightness.raise();
  await brightness.raise();

  await brightness.restore();

  expect(phone.brightness).toBe(SYSTEM_BRIGHTNESS);
});

it('applies a restore that is called while the raise is in progress', async () => {
  const brightness = createBrightness();

  await Promise.all([brightness.raise(), brightness.restore()]);

  expect(phone.brightness).toBe(SYSTEM_BRIGHTNESS);
});

it('changes nothing on a repeated restore', async () => {
  const brightness = createBrightness();
  await brightness.raise();
  await brightness.restore();
  phone.brightness = 0.7;

  await brightness.restore();

  expect(phone.brightness).toBe(0.7);
});

it('accepts calls after one has failed', async () => {
  const brightness = createBrightness();
  nativeBrightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(brightness.raise()).rejects.toThrow('No activity');

  await brightness.raise();

  expect(phone.brightness).toBe(1);
});

describeOn('ios', () => {
  it('restores a brightness that the user set between two raises', async () => {
    const brightness = createBrightness();
    await brightness.raise();
    await brightness.restore();
    phone.brightness = 0.7;

    await brightness.raise();
    await brightness.restore();

    expect(phone.brightness).toBe(0.7);
  });
});

describeOn('android', () => {
  it('returns the window to the system brightness', async () => {
    const brightness = createBrightness();
    await brightness.raise();

    await brightness.restore();

    expect(phone.hasBrightnessOverride).toBe(false);
  });
});
