import { useEffect } from 'react';
import { Loading, useGoHome } from '@/components';
import type { ScreenProps } from '@/navigation';
import { useSession } from '@/state/session';
import { ChoosePassword } from '../components/ChoosePassword';
import { EntranceLayout } from '../components/EntranceLayout';
import { OpenLink } from '../components/OpenLink';
import { UnusableLink } from '../components/UnusableLink';
import { useLinkPreview, useRedeem } from '../hooks/useEmailLink';

function EmailLink({ code }: { code: string }) {
  const session = useSession();
  const goHome = useGoHome();
  const { data: link, error, refetch } = useLinkPreview(code);
  const { signedIn, redeem } = useRedeem(code);

  const arrived = signedIn && session.status === 'account' && session.email === link?.email;
  const finished = arrived && !signedIn.offerPassword;
  useEffect(() => {
    if (finished) goHome();
  }, [finished, goHome]);

  if (arrived && !finished) return <ChoosePassword onDone={goHome} />;
  if (link && !signedIn) return <OpenLink code={code} link={link} redeem={redeem} />;
  if (error && !link) return <UnusableLink error={error} onRetry={refetch} />;
  return (
    <EntranceLayout>
      <Loading />
    </EntranceLayout>
  );
}

export default function EmailLinkScreen({ route }: ScreenProps<'EmailLink'>) {
  const code = route.params?.code ?? '';
  return <EmailLink key={code} code={code} />;
}
