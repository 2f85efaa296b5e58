import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/components/useNow';
import { Heading, Icon, Row, size, Stack, Text, type Glyph } from '@/design-system';
import { standingOf, type Lesson } from '@/domain/lessons/lesson';
import { usePackages } from '@/features/billing';
import { dotted } from '@/services/i18n/dotted';
import { useDateFormats, useOptionalStaff } from '@/state/session';
import { timesOf } from '../wording';
import { StandingBadge } from './StandingBadge';

function Fact({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <Row gap="md">
      <Icon glyph={icon} color="muted" size={size.smallIcon} />
      <Stack grow>
        <Text color="muted">{text}</Text>
      </Stack>
    </Row>
  );
}

function RateFact({ packageId }: Pick<Lesson, 'packageId'>) {
  const { t } = useTranslation('lessons');
  const chosen = usePackages().data?.find(({ id }) => id === packageId);
  if (packageId && !chosen) return null;
  return <Fact icon={Tag} text={chosen?.name ?? t('detail.ownRate')} />;
}

export function LessonFacts({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons');
  const formats = useDateFormats();
  const now = useNow();
  const onStaff = useOptionalStaff()?.practice.id === lesson.practiceId;
  return (
    <>
      <Stack gap="xs" align="flex-start">
        <StandingBadge standing={standingOf(lesson, now)} />
        <Heading variant="title">{formats.longDay(lesson.startAt)}</Heading>
        <Text variant="strong">
          {dotted(timesOf(lesson, formats), t('minutes', { count: lesson.plannedMinutes }))}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Fact
          icon={lesson.withCall ? Video : MapPin}
          text={t(lesson.withCall ? 'withCall' : 'inPerson')}
        />
        {lesson.seriesId !== null && <Fact icon={Repeat} text={t('detail.inSeries')} />}
        {onStaff && lesson.kind === 'lesson' && <RateFact packageId={lesson.packageId} />}
      </Stack>
    </>
  );
}
