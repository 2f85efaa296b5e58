import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import * as z from 'zod';
import {
  FormDateTime,
  FormDialog,
  FormSegmented,
  FormSelect,
  FormSwitch,
  FormText,
  HeaderButton,
  Loaded,
  Screen,
  useSchemaForm,
} from '@/components';
import { Avatar, Badge, Banner, Button, ListCard, ListRow, Section } from '@/design-system';
import { personName } from '@/domain/fields';
import { useLiveDocument } from '@/services/api/hooks';
import { practiceById } from '@/services/api/session.api';
import { useStaff } from '@/state/session';
import { showToast } from '@/state/toast';

export default function AdminScreen() {
  const q = useLiveDocument(practiceById(useStaff().practice.id));
  const [open, setOpen] = useState(false);
  const form = useSchemaForm(
    z.object({
      name: personName,
      d: z.string(),
      s: z.string().nullable(),
      k: z.enum(['a', 'b']),
      b: z.boolean(),
      n: z.string().transform(Number),
    }),
    { name: '', d: '2027-01-01', s: null, k: 'a', b: true, n: '' },
    (v) => showToast(v.name + v.n.toFixed()),
  );
  const c = [
    { value: 'a', label: 'Lesson' },
    { value: 'b', label: 'Meeting' },
  ];
  return (
    <Screen
      title="Admin"
      actions={<HeaderButton icon={Plus} label="Add" onPress={() => setOpen(true)} />}
    >
      <Banner message="The last payment failed, so the team tools are read-only for the time being.">
        <Button variant="quiet" label="Manage plan" />
      </Banner>
      <Loaded query={q}>
        {(p) => (
          <Section title="Team">
            <ListCard>
              <ListRow
                title={p.name}
                subtitle="x"
                leading={<Avatar name={p.name} />}
                onPress={() => {}}
              />
              <ListRow title="Second" trailing={<Badge tone="live" label="Live" />} />
            </ListCard>
          </Section>
        )}
      </Loaded>
      {open && (
        <FormDialog title="Add" form={form} onClose={() => setOpen(false)}>
          <FormText form={form} name="name" label="Name" autoFocus />
          <FormDateTime form={form} name="d" mode="date" label="Date" />
          <FormSelect form={form} name="s" label="Pick" noneLabel="None" choices={c} />
          <FormSegmented form={form} name="k" label="Kind" choices={c} />
          <FormSwitch form={form} name="b" label="Switch" />
        </FormDialog>
      )}
    </Screen>
  );
}
