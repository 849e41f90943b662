import type { IconName } from '@/components/design-system';
import type { Tone } from '@/constants/theme';

import type { ChannelState, ChannelType } from './api/generated';
import { formatPhoneNumber } from './phone';

interface ChannelDetails {
  name: string;
  icon: IconName;
  tone: Tone;
  /** Shown while the channel is not connected. */
  description: string;
}

export const CHANNEL_DETAILS: Record<ChannelType, ChannelDetails> = {
  sms: {
    name: 'Text messages',
    icon: 'message-circle',
    tone: 'success',
    description: 'Plan by text',
  },
  slack: { name: 'Slack', icon: 'slack', tone: 'accent', description: 'Plan with your workspace' },
  discord: {
    name: 'Discord',
    icon: 'logo-discord',
    tone: 'primary',
    description: 'Plan with your server',
  },
};

export const CHANNEL_PRIVACY_NOTE = 'We only read the messages you send to Whenabouts.';

/** A message that starts a request on any channel. */
export const EXAMPLE_REQUEST_TEXT = 'dinner with Sam this week 2h';

/** The connected number or name, or else the channel's description. */
export function describeChannel({ type, label }: ChannelState): string {
  if (!label) return CHANNEL_DETAILS[type].description;
  return type === 'sms' ? formatPhoneNumber(label) : label;
}
