import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components';
import { Field, Segmented } from '@/design-system';
import { scopeSchema, type Board } from '@/domain/sharing/board';
import { setScope } from '@/domain/sharing/contracts';
import { useServerCall } from '@/services/api/hooks';

/** Sets what every student and guest may change, those who join later included. */
export function ClassScope({ details }: { details: Board }) {
  const { t } = useTranslation('together');
  const { mutate, isPending, variables, error } = useServerCall(setScope);
  const value = isPending ? variables.scope : details.defaultScope;
  return (
    <>
      <Field label={t('scopeForAll')} hint={t(`scopeHints.${value}`)}>
        <Segmented
          label={t('scopeForAll')}
          choices={scopeSchema.options.map((scope) => ({
            value: scope,
            label: t(`scopes.${scope}`),
          }))}
          value={value}
          onChange={(scope) => mutate({ boardId: details.id, uid: null, scope })}
        />
      </Field>
      <ErrorBanner error={error} />
    </>
  );
}
