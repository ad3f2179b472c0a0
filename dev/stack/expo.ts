/** Keeps the Expo CLI off the network, and keeps it from rewriting committed files. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Skips the download of the standalone debugger and the discovery broadcasts on the LAN.
  EXPO_UNSTABLE_HEADLESS: '1',
};
