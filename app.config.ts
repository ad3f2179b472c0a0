// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { darkColors, lightColors } from './constants/palette';
import { LANGUAGES } from './constants/preferences';
import { APP_NAME } from './constants/product';
import { version } from './package.json';
import { parseApiUrl } from './services/device/apiUrl';

const APPLICATION_ID = 'app.gatepost.scanner';

/** Increase it for each build that is uploaded to a store. */
const BUILD_NUMBER = 1;

/** iOS shows this text in its permission prompt. Android uses its own wording. */
const CAMERA_USAGE_DESCRIPTIONS: Record<(typeof LANGUAGES)[number], string> = {
  en: 'Gatepost uses the camera to scan the QR code on a pass. It takes no photos or videos.',
  es: 'Gatepost usa la cámara para escanear el código QR de un pase. No hace fotos ni vídeos.',
  de: 'Gatepost scannt mit der Kamera den QR-Code auf einem Pass. Es werden keine Fotos oder Videos aufgenommen.',
  fr: 'Gatepost utilise l’appareil photo pour scanner le code QR d’un pass. Aucune photo ni vidéo n’est prise.',
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'gatepost',
  scheme: 'gatepost',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(CAMERA_USAGE_DESCRIPTIONS).map(([language, description]) => [
      language,
      { ios: { NSCameraUsageDescription: description } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    infoPlist: { NSCameraUsageDescription: CAMERA_USAGE_DESCRIPTIONS.en },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: lightColors.accent,
    },
    allowBackup: false,
    // Back must reach BackHandler, which closes an ALLOW and keeps a DENY open.
    predictiveBackGestureEnabled: false,
    permissions: ['android.permission.CAMERA'],
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture crashes without it on Android 14.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        // Android 12 and later crop the image to a circle of 192 dp.
        imageWidth: 120,
        backgroundColor: lightColors.background,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: darkColors.background },
      },
    ],
    ['expo-localization', { supportedLocales: [...LANGUAGES], supportsRTL: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withHardwareScannerSupport.ts',
    './plugins/withoutMlKitMetrics.ts',
    './plugins/withoutIosBackup.ts',
  ],
};

/** A function, because Expo CLI loads this module once, before it sets NODE_ENV and reads `.env`. */
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    // Stops a release build before it compiles an app that cannot start.
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }
  return config;
}
