import { Dimensions, Linking } from 'react-native';

import { systemSettings } from '@/services/device/systemSettings';

it("opens the app's page in the system settings", async () => {
  await systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('returns the current font scale', () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1.5 } });

  expect(systemSettings.getFontScale()).toBe(1.5);
});
