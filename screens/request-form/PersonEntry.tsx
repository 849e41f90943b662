import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/design-system';
import { FormTextField, SegmentedControl } from '@/components/form';
import { useChannelOAuth, useChannels } from '@/hooks/useChannels';
import type { ChannelType } from '@/lib/api/generated';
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

/** Connects `channel` without leaving the form. Renders nothing once it is connected. */
function ConnectChannelBanner({ channel }: { channel: ChannelType }) {
  const state = useChannels().data?.find(({ type }) => type === channel);
  const { connectProvider } = useChannelOAuth();
  const label = CHANNEL_LABELS[channel];
  if (!state || state.isConnected) return null;
  if (!state.isAvailable) {
    return <Banner tone="warning" message={`${label} isn’t available. Use their phone number.`} />;
  }
  return (
    <Banner
      tone="warning"
      message={`We find people on ${label} through your own account.`}
      action={{ label: `Connect ${label}`, onPress: () => void connectProvider(channel) }}
    />
  );
}

interface PersonEntryProps {
  entryForm: UseFormReturn<PersonEntryValues>;
  onSubmit: () => void;
}

/** The fields for a person who is typed in. */
export function PersonEntry({ entryForm, onSubmit }: PersonEntryProps) {
  const { control } = entryForm;
  const channel = useWatch({ control, name: 'channel' });
  const isPhone = channel === 'sms';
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
      {!isPhone && <ConnectChannelBanner channel={channel} />}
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
