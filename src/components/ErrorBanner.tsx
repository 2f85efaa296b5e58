import type { ReactNode } from 'react';
import { Banner } from '@/design-system';
import { describeError } from '@/services/i18n';

/** An inline failure. Draws nothing while there is none. */
export function ErrorBanner({ error, children }: { error: unknown; children?: ReactNode }) {
  if (!error) return null;
  return (
    <Banner tone="danger" message={describeError(error)}>
      {children}
    </Banner>
  );
}
