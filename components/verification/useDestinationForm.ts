import { useMutation } from '@tanstack/react-query';
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import { useState } from 'react';

import { getErrorMessage, toApiError } from '@/lib/api/errors';
import type { CodeRequest, SentCode, SignInMethod } from '@/lib/api/generated';
import { getRegionCode } from '@/lib/people';

import { METHOD_TEXTS } from './methods';
import type { PhoneInput } from './phoneInput';

const FALLBACK_REGION: CountryCode = 'US';
const TOO_MANY_REQUESTS = 429;

interface DestinationFormOptions {
  method: SignInMethod;
  sendCode: (body: CodeRequest) => Promise<{ data: SentCode }>;
  /** Receives the destination to which the code was sent, normalized. */
  onSent: (target: CodeRequest) => void;
}

/** The state of the step that asks where to send a code. Each method keeps its own text. */
export function useDestinationForm({ method, sendCode, onSent }: DestinationFormOptions) {
  const [email, setEmail] = useState('');
  const [phone, setPhone] = useState<PhoneInput>(() => ({
    text: '',
    regionCode: getRegionCode() ?? FALLBACK_REGION,
  }));
  const [emptyMethod, setEmptyMethod] = useState<SignInMethod | null>(null);
  const mutation = useMutation({
    mutationFn: (body: CodeRequest) => sendCode(body),
    onSuccess: ({ data }, body) => onSent({ method: body.method, destination: data.destination }),
  });

  const phoneNumber = parsePhoneNumberFromString(phone.text, phone.regionCode)?.number;
  const body: CodeRequest =
    method === 'phone'
      ? { method, destination: phoneNumber ?? phone.text.trim(), regionCode: phone.regionCode }
      : { method, destination: email.trim() };
  const sendError = mutation.variables?.method === method ? mutation.error : null;
  const sendErrorMessage = sendError ? getErrorMessage(sendError) : undefined;
  const isRateLimited = sendError && toApiError(sendError).status === TOO_MANY_REQUESTS;

  function clearError() {
    setEmptyMethod(null);
    if (mutation.isError) mutation.reset();
  }

  return {
    method,
    email,
    phone,
    error: emptyMethod === method ? METHOD_TEXTS[method].emptyError : sendErrorMessage,
    isSending: mutation.isPending,
    changeEmail(text: string) {
      setEmail(text);
      clearError();
    },
    changePhone(input: PhoneInput) {
      setPhone(input);
      clearError();
    },
    submit() {
      if (!body.destination) setEmptyMethod(method);
      else if (!mutation.isPending) mutation.mutate(body);
    },
    /** Defined after a rate limit, when a code that was sent earlier can still be valid. */
    enterEarlierCode: isRateLimited
      ? () => onSent({ method, destination: body.destination })
      : undefined,
  };
}

export type DestinationForm = ReturnType<typeof useDestinationForm>;
