import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Dialog } from '@/components';
import { DrawnShapes } from '@/components/DrawnShapes';
import {
  fixedColors,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  Touchable,
  useRoomFor,
} from '@/design-system';
import { PAPER_SPACING, PAPERS, rulingOf, type Paper } from '@/domain/board';
import { useEditor, usePaper } from '../../hooks/useEditor';
import { setPaper } from '../../model/commands';

const START = PAPER_SPACING / 2;
const SIDE = 4 * PAPER_SPACING;
const SAMPLE = { minX: START, minY: START, maxX: START + SIDE, maxY: START + SIDE };
const FROM = { x: START, y: START, scale: 0.5 };
const FOUR_ACROSS_WIDTH = 320;

export function PaperDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const editor = useEditor();
  const current = usePaper(editor.board.scene);
  const inPairs = !useRoomFor(FOUR_ACROSS_WIDTH);
  const choose = (paper: Paper) => {
    if (paper !== current) setPaper(editor, paper);
    onClose();
  };
  return (
    <Dialog title={t('paper.title')} onClose={onClose}>
      <Row wrap role="radiogroup" aria-label={t('paper.title')} gap="md" align="flex-start">
        {PAPERS.map((paper) => (
          <Touchable
            key={paper}
            role="radio"
            aria-checked={paper === current}
            onPress={() => choose(paper)}
            style={[styles.choice, inPairs && styles.paired]}
          >
            <View style={[styles.sample, paper === current && styles.chosen]}>
              <Svg width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`}>
                <DrawnShapes shapes={rulingOf(paper, SAMPLE, fixedColors.paperRule, FROM)} />
              </Svg>
            </View>
            <Text variant="label" color={paper === current ? 'primary' : 'muted'} align="center">
              {t(`paper.${paper}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { flexGrow: 1, flexBasis: 0, gap: space.sm, borderRadius: radius.field },
  paired: { flexBasis: '40%' },
  sample: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: fixedColors.paper,
  },
  chosen: { borderWidth: 3, borderColor: colors.primary },
}));
