import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import { useTranslator } from '@/context/translator';

import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Restart mounts the children again, which rebuilds the app's state from storage. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <ScrollContent>
        <StatusMessage
          icon="alert-circle-outline"
          title={t('crash.title')}
          body={t('crash.body')}
        />
        <Button label={t('crash.restart')} icon="restart" onPress={onRestart} />
      </ScrollContent>
    </Screen>
  );
}
