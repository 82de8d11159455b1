import { Component, type PropsWithChildren } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { i18n } from '@/i18n';

/** After a render error, remounts the screens. The stores outlive them, so no data is lost. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="refresh-cw"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button
            label={i18n.t('common.crash.restart')}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
