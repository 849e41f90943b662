import { useQuery } from '@tanstack/react-query';

import { getServiceInfoOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** The server's phone number, sign-in methods and providers. Needs no session. */
export function useServiceInfo() {
  return useQuery(getServiceInfoOptions());
}
