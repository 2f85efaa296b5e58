import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  largeText,
  radius,
  Row,
  Segmented,
  size,
  Stack,
  Text,
  themedStyles,
  Touchable,
} from '@/design-system';
import { PALETTE } from '../palette';

type Group = keyof typeof PALETTE;

const GROUPS = Object.keys(PALETTE) as Group[];

export function Palette({ onKey }: { onKey: (snippet: string) => void }) {
  const { t } = useTranslation('maths');
  const styles = useStyles();
  const [group, setGroup] = useState<Group>('basic');
  const choices = GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }));
  return (
    <Stack gap="sm">
      <Segmented label={t('palette')} choices={choices} value={group} onChange={setGroup} />
      <Row wrap gap="xs">
        {PALETTE[group].map(({ name, face, snippet }) => (
          <Touchable
            key={name}
            aria-label={t(`keys.${name}`)}
            onPress={() => onKey(snippet)}
            style={styles.key}
          >
            <Text variant="strong" color="primary" maxFontSizeMultiplier={largeText.pinned}>
              {face}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  key: {
    flexBasis: '15%',
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
}));
