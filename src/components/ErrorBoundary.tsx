import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Stack } from '@/design-system';
import { i18n } from '@/services/i18n';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  private retry = () => this.setState({ crashed: false });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Stack grow justify="center">
        <EmptyState
          icon={CircleAlert}
          tone="attention"
          title={i18n.t('crashed.title')}
          message={i18n.t('crashed.message')}
          action={{ label: i18n.t('retry'), onPress: this.retry }}
        />
      </Stack>
    );
  }
}
