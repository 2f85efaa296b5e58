import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type * as z from 'zod';
import { previewLink, redeemLink } from '@/domain/accounts/contracts';
import { useServices } from '@/services/context';
import { inTime } from '../inTime';

export type Redeem = (choices?: Omit<z.input<typeof redeemLink.input>, 'code'>) => Promise<void>;

export function useLinkPreview(code: string) {
  const { server } = useServices();
  // A change of account empties the cache, and by then the link reads as used.
  const [first, setFirst] = useState<z.output<typeof previewLink.output>>();
  const { data, error, refetch } = useQuery({
    queryKey: ['emailLink', code],
    queryFn: () => inTime(server.call(previewLink, { code })),
    enabled: !first,
    gcTime: 0,
  });
  if (data && !first) setFirst(data);
  return { data: first, error, refetch };
}

export function useRedeem(code: string) {
  const { auth, server } = useServices();
  const [signedIn, setSignedIn] = useState<{ offerPassword: boolean } | null>(null);
  // The link is spent once the server has answered, so a retry must reuse that answer.
  const answer = useRef<z.output<typeof redeemLink.output>>(null);

  const redeem: Redeem = async (choices) => {
    answer.current ??= await server.call(redeemLink, { code, ...choices });
    await auth.signInWithToken(answer.current.token);
    setSignedIn(answer.current);
  };
  const redeemInTime: Redeem = (choices) => inTime(redeem(choices));
  return { signedIn, redeem: redeemInTime };
}
