import { useState } from 'react';

import {
  AppBar,
  RowGroup,
  Screen,
  ScreenTitle,
  SectionLabel,
  Text,
} from '@/components/design-system';
import { FormRow } from '@/components/form';
import { VerifyDestinationSheet } from '@/components/verification';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccount } from '@/hooks/useAccountChanges';
import { useRequireConnection } from '@/hooks/useConnection';
import type { SignInMethod } from '@/lib/api/generated';
import { zAccountUpdate } from '@/lib/api/generated/zod.gen';
import { formatPhoneNumber } from '@/lib/phone';

import { AccountPhoto } from './AccountPhoto';
import { NameSheet } from './NameSheet';

type AccountField = 'name' | SignInMethod;

const FIELD_NAMES: Record<AccountField, string> = {
  name: 'name',
  phone: 'phone number',
  email: 'email address',
};

export function AccountScreen() {
  const { data: account } = useAccount();
  const updateAccount = useUpdateAccount();
  const requireConnection = useRequireConnection();
  const { showToast } = useFeedback();
  const [editedField, setEditedField] = useState<AccountField | null>(null);
  if (!account) return null;

  function openSheet(field: AccountField) {
    if (requireConnection(`change your ${FIELD_NAMES[field]}`)) setEditedField(field);
  }
  const closeSheet = () => setEditedField(null);

  return (
    <Screen header={<AppBar />}>
      <ScreenTitle title="Account" />
      <AccountPhoto account={account} />
      <RowGroup>
        <FormRow
          icon="user"
          label="Name"
          value={account.displayName}
          placeholder="Add your name"
          onPress={() => openSheet('name')}
        />
      </RowGroup>

      <SectionLabel label="Ways to sign in" />
      <RowGroup>
        <FormRow
          icon="smartphone"
          iconTone="success"
          label="Phone"
          value={account.phone && formatPhoneNumber(account.phone)}
          placeholder="Add a phone number"
          onPress={() => openSheet('phone')}
        />
        <FormRow
          icon="mail"
          iconTone="accent"
          label="Email"
          value={account.email}
          placeholder="Add an email address"
          onPress={() => openSheet('email')}
        />
      </RowGroup>
      <Text variant="caption" color="muted">
        We check each one with a code. With both, you can still sign in if you lose one.
      </Text>

      {editedField === 'name' && (
        <NameSheet
          title="Your name"
          hint="People see it on your invitations."
          initialName={account.displayName}
          nameSchema={zAccountUpdate.shape.displayName.unwrap().unwrap()}
          onSave={(displayName) => updateAccount.mutateAsync({ displayName })}
          onClose={closeSheet}
        />
      )}
      {editedField && editedField !== 'name' && (
        <VerifyDestinationSheet
          isOpen
          method={editedField}
          title={`${account[editedField] ? 'Change' : 'Add'} ${FIELD_NAMES[editedField]}`}
          onClose={closeSheet}
          onVerified={() => showToast({ message: `Your ${FIELD_NAMES[editedField]} is saved` })}
        />
      )}
    </Screen>
  );
}
