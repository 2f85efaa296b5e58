import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, size, space, Text, Touchable, useRoomFor } from '@/design-system';
import type { Takings } from '@/domain/billing/summaries';
import { FIGURES, figureText } from '../figures';

export function TakingsHeader() {
  const { t } = useTranslation('reports');
  if (!useRoomFor(size.wideWindow)) return null;
  return (
    <Row aria-hidden gap="none" justify="flex-end" style={styles.header}>
      {FIGURES.map((figure) => (
        <Text key={figure} variant="label" color="muted" align="right" style={styles.column}>
          {t(`figures.${figure}`)}
        </Text>
      ))}
    </Row>
  );
}

interface TakingsRowProps {
  /** What the figures are of, for screen readers. */
  name: string;
  takings: Takings;
  currency: string;
  onOpen: (figure: keyof Takings) => void;
  children: ReactNode;
}

/** A row of a table where there is room; elsewhere the figures go below, each with its label. */
export function TakingsRow({ name, takings, currency, onOpen, children }: TakingsRowProps) {
  const { t } = useTranslation('reports');
  const table = useRoomFor(size.wideWindow);

  const cells = FIGURES.map((figure) => {
    const [label, value] = [t(`figures.${figure}`), figureText(takings, figure, currency)];
    if (takings[figure] === 0 && !table) return null;
    return (
      <Touchable
        key={figure}
        aria-label={t('transactions.figure', { figure: label, of: name, value })}
        onPress={() => onOpen(figure)}
        style={[styles.cell, table ? styles.column : styles.loose]}
      >
        {!table && (
          <Text variant="tiny" color="muted">
            {label}
          </Text>
        )}
        <Text
          variant={takings[figure] === 0 ? 'body' : 'strong'}
          color={takings[figure] === 0 ? 'muted' : 'primary'}
          align={table ? 'right' : 'left'}
        >
          {value}
        </Text>
      </Touchable>
    );
  });

  return (
    <Row wrap gap="none" style={styles.row}>
      <View style={table ? styles.nameBeside : styles.nameAbove}>{children}</View>
      {cells}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg },
  row: { paddingVertical: space.xs },
  nameBeside: { flex: 1 },
  nameAbove: { width: '100%' },
  cell: { minHeight: size.target, justifyContent: 'center' },
  column: { width: '18%' },
  loose: { minWidth: '33%', paddingRight: space.sm },
});
