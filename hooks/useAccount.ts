import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { getAccountOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** `data` is defined on every signed-in screen, because the root navigator waits for it. */
export function useAccount() {
  const { status } = useSession();
  return useQuery({ ...getAccountOptions(), enabled: status === 'signedIn' });
}
