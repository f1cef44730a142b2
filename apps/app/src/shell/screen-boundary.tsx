import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { getErrorMessage } from '../i18n/error-texts.ts';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from './screen.tsx';

function FailedScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useCommonTexts();
  return (
    <Screen title={t('loadFailed')}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={getErrorMessage(error)}
        action={<Button variant="soft" label={t('retry')} onPress={onRetry} />}
      />
    </Screen>
  );
}

interface BoundaryState {
  error: unknown;
}

/** Confines a rendering error, or the failed download of a lazy screen, to that screen. */
class ScreenBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error) {
      return (
        <FailedScreen error={this.state.error} onRetry={() => this.setState({ error: null })} />
      );
    }
    return this.props.children;
  }
}

export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
