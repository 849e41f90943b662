import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import {
  type Account,
  type AccountUpdate,
  type CodeVerification,
  deletePhoto,
  keepAccount,
  updateAccount,
  uploadPhoto,
  verifyAccountCode,
} from '@/lib/api/generated';
import {
  deleteAccountMutation,
  getAccountQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { removeWrittenEvents } from '@/lib/deviceCalendar';
import { refreshQueries } from '@/lib/queryClient';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Requests and goals show the user's name and photo, and the SMS channel follows their number. */
const AFFECTED_TAGS = ['requests', 'goals', 'channels'];

/** A mutation whose response replaces the cached account. */
function useAccountMutation<Variables = void>(
  send: (variables: Variables) => Promise<{ data: Account }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await send(variables)).data,
    onSuccess: (account) => {
      queryClient.setQueryData(getAccountQueryKey(), account);
      void refreshQueries(queryClient, AFFECTED_TAGS);
    },
  });
}

export function useUpdateAccount() {
  return useAccountMutation((body: AccountUpdate) => updateAccount({ body }));
}

export function useVerifyAccountCode() {
  return useAccountMutation((body: CodeVerification) => verifyAccountCode({ body }));
}

export function useUploadPhoto() {
  return useAccountMutation((photo: Blob) => {
    // The generated serializer would encode React Native's file descriptor as JSON.
    const formData = new FormData();
    formData.append('photo', photo);
    return uploadPhoto({
      body: { photo },
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
    });
  });
}

export function useDeletePhoto() {
  return useAccountMutation(() => deletePhoto());
}

export function useKeepAccount() {
  return useAccountMutation(() => keepAccount());
}

/** The server revokes every token and calls off the user's meetings. This mirrors both locally. */
export function useDeleteAccount() {
  const { endSession } = useSession();
  const { calendar } = useDeviceServices();
  return useMutation({
    ...deleteAccountMutation(),
    async onSuccess(account) {
      await endSession();
      await removeWrittenEvents({ calendar, userId: account.id });
    },
  });
}
