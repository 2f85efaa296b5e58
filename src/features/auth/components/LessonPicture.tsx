import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fixedColors, typography } from '@/design-system';

const { amber, chalk, chalkboard, paper, paperRule, videoGround: ink } = fixedColors;

const pen = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const lettering = { fontFamily: typography.heading.fontFamily };

const DOODLES =
  'M14 58c14-40 28-40 42-6s28 30 42-8M150 22h26M158 22c0 10-1 16-4 22M168 22c-1 14 0 22 8 21' +
  'M468 232l8 16 10-36h26M474 330v24M462 342h24M14 250l18 18M32 250l-18 18';
const SQUARES = [
  ...[0, 1, 2, 3, 4, 5, 6].map((row) => `M56 ${104 + row * 32}h392`),
  ...[0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((column) => `M${92 + column * 32} 72v256`),
].join('');
const TRIANGLE = 'M108 136c-1 38 1 76 0 112 48 1 100-1 148 0-50-36-98-76-148-112M108 230h18v18';
const SIDES = 'M76 182c12-8 18 7 5 10 16 1 9 19-5 12M180 260l-11 16h18M182 266v20';
const WORKING =
  'M232 128c-12-8-20 10-6 11 5 0 7-5 7-10l-1 25M246 140h16M254 132v16M274 131l6-6v29' +
  'M304 125c-16 8-16 30-4 29 11-2 8-18-7-12M320 136h15M320 145h15' +
  'M348 131c8-13 22-1 10 11l-9 11h18M392 125h-13l-2 12c20-6 20 22-1 16';
const ANSWER = 'M304 198c-18-6-20 24 1 19M320 203h15M320 212h15M369 189h-14l-2 13c22-6 22 24-1 17';
const TICK = 'M388 204l10 13 20-31';

function Cursor({
  x,
  y,
  name,
  fill,
  text,
}: Record<'x' | 'y', number> & Record<'name' | 'fill' | 'text', string>) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 0l7 19 4-8 8-4z" {...pen} fill={fill} stroke={fill} strokeWidth={3} />
      <Rect x={14} y={16} width={56} height={24} rx={12} fill={fill} />
      <Text x={42} y={33} fontSize={14} textAnchor="middle" fill={text} {...lettering}>
        {name}
      </Text>
    </G>
  );
}

function VideoTile({ at, ground, figure }: Record<'at' | 'ground' | 'figure', string>) {
  return (
    <G transform={at}>
      <Rect width={84} height={68} rx={16} fill={ground} />
      <Circle cx={42} cy={28} r={14} fill={figure} />
      <Path d="M17 68c2-28 48-28 50 0z" fill={figure} />
      <Path d="M37 25v1M47 25v1M36 32c3 4 9 4 12 0" stroke={ground} strokeWidth={2.5} {...pen} />
      <Rect width={84} height={68} rx={16} stroke={chalkboard} strokeWidth={4} fill="none" />
    </G>
  );
}

function Receipt() {
  const { t } = useTranslation('accounts', { keyPrefix: 'welcome.picture' });
  return (
    <G transform="translate(176 306) rotate(2)">
      <Rect width={244} height={68} rx={22} fill={amber} stroke={chalkboard} strokeWidth={4} />
      <Circle cx={36} cy={34} r={18} fill={chalkboard} />
      <Path d="M28 35l6 6 11-13" stroke={chalk} strokeWidth={3.5} {...pen} />
      <Text x={66} y={29} fontSize={14} fill={ink} fontFamily={typography.strong.fontFamily}>
        {t('recorded')}
      </Text>
      <Text x={66} y={51} fontSize={20} fill={ink} {...lettering}>
        {t('charge')}
      </Text>
    </G>
  );
}

/** A lesson at a glance: two people at one board, their call, and the record that it leaves. */
export function LessonPicture() {
  const { t } = useTranslation('accounts', { keyPrefix: 'welcome.picture' });
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 520 396" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={DOODLES} stroke={chalk} strokeOpacity={0.35} strokeWidth={3.5} {...pen} />
        <G transform="rotate(-3 252 200)">
          <Rect x={56} y={82} width={392} height={256} rx={24} fill={ink} fillOpacity={0.25} />
          <Rect x={56} y={72} width={392} height={256} rx={24} fill={paper} />
          <Path d={SQUARES} stroke={paperRule} strokeOpacity={0.6} />
          <Path d="M292 208l78-3" stroke={amber} strokeOpacity={0.45} strokeWidth={42} {...pen} />
          <Path d={TRIANGLE + SIDES + TICK} stroke={chalkboard} strokeWidth={4.5} {...pen} />
          <Path d={WORKING + ANSWER} stroke={ink} strokeWidth={3.5} {...pen} />
          <Cursor x={214} y={240} name={t('teacher')} fill={chalkboard} text={chalk} />
          <Cursor x={354} y={230} name={t('student')} fill={amber} text={ink} />
        </G>
        <VideoTile at="translate(312 22) rotate(-3)" ground={chalk} figure={chalkboard} />
        <VideoTile at="translate(406 24) rotate(5)" ground={amber} figure={ink} />
        <Receipt />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 760, alignSelf: 'center' },
});
