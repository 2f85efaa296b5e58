import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text, themedStyles, typography } from '@/design-system';
import { deviceUses24Hours } from '@/services/device/locale';
import { clockAt } from '../labels';

/** The room left of the days, for the hours. */
export const GUTTER = deviceUses24Hours() ? 48 : 68;

const HOURS = Array.from({ length: 23 }, (_, hour) => (hour + 1) * 60);

export const HourLines = memo(function HourLines({ minuteHeight }: { minuteHeight: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((minutes) => (
        <View key={minutes} style={[styles.hour, { top: minutes * minuteHeight }]}>
          <Text
            variant="tiny"
            color="muted"
            align="right"
            allowFontScaling={false}
            style={styles.label}
          >
            {clockAt(minutes)}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: -typography.tiny.lineHeight / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: GUTTER, paddingRight: space.sm, fontFamily: typography.body.fontFamily },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
