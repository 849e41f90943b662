import { Button } from '@/components/design-system';
import { TextField } from '@/components/form';
import { zCodeRequest } from '@/lib/api/generated/zod.gen';

import { CountryButton } from './CountryPicker';
import { editPhoneInput } from './phoneInput';
import type { DestinationForm } from './useDestinationForm';

interface DestinationFieldProps {
  form: DestinationForm;
  autoFocus?: boolean;
  onCountryPress: () => void;
}

/** The phone or email field of `form`, with its error. */
export function DestinationField({ form, autoFocus, onCountryPress }: DestinationFieldProps) {
  const { phone, changePhone } = form;
  const sharedProps = {
    autoFocus,
    isLabelHidden: true,
    error: form.error,
    maxLength: zCodeRequest.shape.destination.maxLength ?? undefined,
    onSubmitEditing: form.submit,
  };
  return (
    <>
      {form.method === 'phone' ? (
        <TextField
          key="phone"
          label="Phone number"
          placeholder="Phone number"
          inputMode="tel"
          autoComplete="tel"
          leading={<CountryButton regionCode={phone.regionCode} onPress={onCountryPress} />}
          value={phone.text}
          onChangeText={(text) => changePhone(editPhoneInput(phone, text))}
          {...sharedProps}
        />
      ) : (
        <TextField
          key="email"
          label="Email address"
          placeholder="Email address"
          icon="mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={form.email}
          onChangeText={form.changeEmail}
          {...sharedProps}
        />
      )}
      {form.enterEarlierCode && (
        <Button variant="tinted" label="Enter my last code" onPress={form.enterEarlierCode} />
      )}
    </>
  );
}
