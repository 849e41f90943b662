import type { CodeRequest, SignInMethod } from '@/lib/api/generated';
import { formatPhoneNumber } from '@/lib/phone';

export const METHOD_TEXTS = {
  phone: {
    name: 'Phone',
    emptyError: 'Enter your phone number.',
    hint: 'We’ll text you a 6-digit code.',
    codeTitle: 'Check your texts',
    changeLabel: 'Change number',
  },
  email: {
    name: 'Email',
    emptyError: 'Enter your email address.',
    hint: 'We’ll email you a 6-digit code.',
    codeTitle: 'Check your email',
    changeLabel: 'Change email',
  },
} satisfies Record<SignInMethod, Record<string, string>>;

export function formatCodeDestination({ method, destination }: CodeRequest): string {
  return method === 'phone' ? formatPhoneNumber(destination) : destination;
}
