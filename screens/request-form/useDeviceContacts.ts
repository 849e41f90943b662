import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { Person } from '@/lib/people';
import type { PermissionStatus } from '@/services/types';

type ContactsStatus = PermissionStatus | 'loading' | 'failed';

interface ContactsState {
  status: ContactsStatus;
  /** One entry for each phone number. */
  people: Person[];
}

/** Holds the address book in component state, because the query cache is written to storage. */
export function useDeviceContacts() {
  const { contacts } = useDeviceServices();
  const [state, setState] = useState<ContactsState>({ status: 'loading', people: [] });

  const loadContacts = useCallback(
    (permission: Promise<PermissionStatus>) =>
      permission
        .then(async (status) => {
          const entries = status === 'granted' ? await contacts.listContacts() : [];
          const people = entries.flatMap(({ name, phoneNumbers }) =>
            phoneNumbers.map((handle): Person => ({
              // A contact without a name is listed under a number, which other people must not see.
              name: phoneNumbers.includes(name) ? '' : name,
              channel: 'sms',
              handle,
            })),
          );
          setState({ status, people });
        })
        .catch(() => setState({ status: 'failed', people: [] })),
    [contacts],
  );

  useEffect(() => {
    void loadContacts(contacts.getPermission());
    // The permission can change in the system settings while the app is in the background.
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void loadContacts(contacts.getPermission());
    });
  }, [contacts, loadContacts]);

  return { ...state, requestContacts: () => loadContacts(contacts.requestPermission()) };
}
