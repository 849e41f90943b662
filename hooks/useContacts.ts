import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Contact } from '@/lib/api/generated';
import {
  deleteContactMutation,
  listContactsOptions,
  listContactsQueryKey,
  renameContactMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

/** The saved contacts, most recently used first. Every new request can add to them. */
export function useContacts() {
  return useQuery({ ...listContactsOptions(), refetchOnMount: 'always' });
}

export function useRenameContact() {
  const queryClient = useQueryClient();
  return useMutation({
    ...renameContactMutation(),
    onSuccess: (renamed) =>
      queryClient.setQueryData<Contact[]>(listContactsQueryKey(), (contacts) =>
        contacts?.map((contact) => (contact.id === renamed.id ? renamed : contact)),
      ),
  });
}

export function useDeleteContact() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteContactMutation(),
    onSuccess: (_response, { path }) =>
      queryClient.setQueryData<Contact[]>(listContactsQueryKey(), (contacts) =>
        contacts?.filter(({ id }) => id !== path.contact_id),
      ),
  });
}
