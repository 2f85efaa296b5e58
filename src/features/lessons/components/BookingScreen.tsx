import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner, Screen, useDiscardGuard } from '@/components';
import { Card, Row, Stack, useCell, useWideWindow } from '@/design-system';
import { AppError } from '@/domain/errors';
import type { BookingForm } from '../bookingForm';
import type { Plan } from '../hooks/useClashes';
import { ClashWarning } from './ClashWarning';

interface BookingScreenProps {
  title: string;
  form: BookingForm;
  plan: Plan;
  buttons: ReactNode;
  /** `FieldCard`s, which sit side by side where there is room. */
  children: ReactNode;
}

export function BookingScreen({ title, form, plan, buttons, children }: BookingScreenProps) {
  const wide = useWideWindow();
  useDiscardGuard(form.dirty && !form.busy);
  // The field that is at fault may have scrolled out of view.
  const incomplete = Object.keys(form.formState.errors).length > 0 && new AppError('checkFields');
  return (
    <Screen
      title={title}
      width="wideColumn"
      footer={
        <>
          <ClashWarning plan={plan} />
          <ErrorBanner error={form.failure ?? incomplete} />
          <Stack style={wide && styles.wideButtons}>{buttons}</Stack>
        </>
      }
    >
      <Row wrap gap="lg" align="stretch">
        {children}
      </Row>
    </Screen>
  );
}

export function FieldCard({ children }: { children: ReactNode }) {
  return (
    <Card gap="lg" style={useCell(300)}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideButtons: { alignSelf: 'flex-end', minWidth: 400 },
});
