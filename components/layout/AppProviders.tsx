import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { FontScaleContext } from '@/context/fontScale';
import { ServicesContext } from '@/context/services';
import { ColorThemeProvider } from '@/context/theme';
import { TranslatorProvider } from '@/context/translator';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { useDeviceEvents } from '@/hooks/app/useDeviceEvents';
import { useSystemFontScale } from '@/hooks/app/useSystemFontScale';
import { usePreferences } from '@/hooks/usePreferences';
import type { Device } from '@/types/device';

import { CrashBoundary } from './CrashBoundary';

interface AppProvidersProps {
  device: Device;
  apiUrl: string;
  children: ReactNode;
}

/** The crash screen cannot depend on stored preferences, so it follows the system's. */
export function AppProviders(props: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <FontScaleContext value={useSystemFontScale(props.device.systemSettings)}>
          <ColorThemeProvider preference="system">
            <TranslatorProvider preference="system">
              <CrashBoundary>
                <RuntimeProviders {...props} />
              </CrashBoundary>
            </TranslatorProvider>
          </ColorThemeProvider>
        </FontScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RuntimeProviders({ device, apiUrl, children }: AppProvidersProps): ReactElement | null {
  const runtime = useAppStartup(device, apiUrl);
  useDeviceEvents(device);
  if (!runtime) return null;

  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.services.queryClient}>
          <PreferenceProviders>
            <KeyboardProvider>
              <Portal.Host>{children}</Portal.Host>
            </KeyboardProvider>
          </PreferenceProviders>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function PreferenceProviders({ children }: { children: ReactNode }): ReactElement {
  const [{ theme, language }] = usePreferences();
  return (
    <ColorThemeProvider preference={theme}>
      <TranslatorProvider preference={language}>{children}</TranslatorProvider>
    </ColorThemeProvider>
  );
}
