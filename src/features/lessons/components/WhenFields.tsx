import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { FormDateTime, FormSelect, FormText } from '@/components';
import { useToday } from '@/components/useNow';
import { useStudents } from '@/components/useStudents';
import { Banner, Row, Stack, useCell } from '@/design-system';
import { placeOf } from '@/domain/time';
import { useDateFormats } from '@/state/session';
import { draftStarts, type BookingForm } from '../bookingForm';
import { timeElsewhere } from '../wording';

/** The viewer's zone and those of the students, each with the names of who lives in it. */
function useZones(studentIds: string[]) {
  const { t } = useTranslation('lessons');
  const { timeZone } = useDateFormats();
  const students = useStudents(studentIds);
  const people = [
    { name: t('form.you'), timezone: timeZone },
    ...studentIds.map((id) => students.get(id)),
  ];
  return [...new Set(people.flatMap((person) => person?.timezone ?? []))].map((zone) => ({
    zone,
    place: placeOf(zone),
    names: people.flatMap((person) => (person?.timezone === zone ? person.name : [])).join(', '),
  }));
}

export function WhenFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'form' });
  const draft = form.watch();
  const zones = useZones(draft.studentIds);
  const [start] = draftStarts({ ...draft, repeat: null });
  const isPast = draft.date < useToday().date && start !== undefined;
  const elsewhere = zones.flatMap(({ zone, place, names }) => {
    const when = start && timeElsewhere(start, draft.timezone, zone);
    return when ? t('theirTime', { when, names, place }) : [];
  });

  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <Stack style={useCell(160)}>
          <FormDateTime
            form={form}
            name="date"
            mode="date"
            label={t('date')}
            hint={isPast ? t('past') : undefined}
          />
        </Stack>
        <Row wrap gap="md" align="flex-start" style={useCell(250)}>
          <Stack style={useCell(135, 1.5)}>
            <FormDateTime form={form} name="time" mode="time" label={t('time')} />
          </Stack>
          <Stack style={useCell(80)}>
            <FormText
              form={form}
              name="plannedMinutes"
              label={t('minutes')}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Stack>
        </Row>
      </Row>
      {elsewhere.length > 0 && (
        <Banner tone="positive" icon={Globe} message={elsewhere.join('\n')} />
      )}
      {zones.some(({ zone }) => zone !== draft.timezone) && (
        <FormSelect
          form={form}
          name="timezone"
          label={t('zone')}
          placeholder={placeOf(draft.timezone)}
          hint={draft.repeat ? t('zoneHint') : undefined}
          choices={zones.map(({ zone, place, names }) => ({
            value: zone,
            label: place,
            description: names,
          }))}
        />
      )}
    </>
  );
}
