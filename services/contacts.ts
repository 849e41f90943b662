import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { compareNames } from '@/lib/search';

import { createPermissionService } from './permissions';
import type { ContactsService } from './types';

export const contacts: ContactsService = {
  ...createPermissionService(getPermissionsAsync, requestPermissionsAsync),

  async listContacts() {
    const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return details
      .flatMap(({ id, fullName, phones }) => {
        const phoneNumbers = [...new Set((phones ?? []).flatMap((phone) => phone.number || []))];
        const [firstNumber] = phoneNumbers;
        return firstNumber ? { id, name: fullName || firstNumber, phoneNumbers } : [];
      })
      .sort((first, second) => compareNames(first.name, second.name));
  },
};
