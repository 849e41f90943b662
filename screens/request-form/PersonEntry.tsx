import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/design-system';
import { FormTextField, SegmentedControl } from '@/components/form';
import { useChannels } from '@/hooks/useChannels';
import { zChannelType, zParticipantInput } from '@/lib/api/generated/zod.gen';
import { CHANNEL_LABELS, normalizePhoneNumber } from '@/lib/people';

const MAX_NAME_LENGTH = zParticipantInput.shape.name.unwrap().unwrap().maxLength!;
const MAX_HANDLE_LENGTH = zParticipantInput.shape.handle.unwrap().unwrap().maxLength!;
const CHANNEL_OPTIONS = zChannelType.options.map((value) => ({
  value,
  label: CHANNEL_LABELS[value],
}));

export const personEntrySchema = z
  .object({
    channel: zChannelType,
    name: z.string().trim().max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`),
    handle: z.string().trim().max(MAX_HANDLE_LENGTH, `Use up to ${MAX_HANDLE_LENGTH} characters.`),
  })
  .refine(({ channel, handle }) => channel !== 'sms' || normalizePhoneNumber(handle), {
    path: ['handle'],
    error: 'Enter the full number, with + and the country code if it’s abroad.',
  })
  .refine(({ handle }) => handle.replace(/^@/, ''), {
    path: ['handle'],
    error: 'Enter their handle.',
  });

type PersonEntryValues = z.infer<typeof personEntrySchema>;

/** Puts `searchText` in the field that it appears to be meant for. */
export function createEntryValues(searchText: string): PersonEntryValues {
  const text = searchText.trim();
  if (text.startsWith('@')) return { channel: 'slack', name: '', handle: text };
  if (/^[\d(+]/.test(text)) return { channel: 'sms', name: '', handle: text };
  return { channel: 'sms', name: text, handle: '' };
}

interface PersonEntryProps {
  entryForm: UseFormReturn<PersonEntryValues>;
  onSubmit: () => void;
}

/** The fields for a person who is typed in. */
export function PersonEntry({ entryForm, onSubmit }: PersonEntryProps) {
  const { control } = entryForm;
  const channel = useWatch({ control, name: 'channel' });
  const { data: channelStates } = useChannels();
  const isPhone = channel === 'sms';
  const isDisconnected = channelStates?.some(
    (state) => state.type === channel && !state.isConnected,
  );
  const channelLabel = CHANNEL_LABELS[channel];
  return (
    <>
      <SegmentedControl
        label="How to reach them"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={(nextChannel) => {
          entryForm.setValue('channel', nextChannel);
          entryForm.clearErrors('handle');
        }}
      />
      {!isPhone && isDisconnected && (
        <Banner
          tone="warning"
          message={`Connect ${channelLabel} in Settings to invite people there.`}
        />
      )}
      <FormTextField
        // Remounting is what switches the keyboard on iOS.
        key={channel}
        control={control}
        name="handle"
        label={isPhone ? 'Phone number' : `${channelLabel} handle`}
        icon={isPhone ? 'phone' : 'at-sign'}
        hint="They don’t need the app to reply."
        keyboardType={isPhone ? 'phone-pad' : 'default'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => entryForm.setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name (optional)"
        icon="user"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
