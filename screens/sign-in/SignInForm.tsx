import { router } from 'expo-router';
import { useState } from 'react';

import { Banner, Button, Sheet, Text } from '@/components/design-system';
import { SegmentedControl } from '@/components/form';
import {
  COUNTRY_LIST_TITLE,
  CountryList,
  DestinationField,
  METHOD_TEXTS,
  useDestinationForm,
} from '@/components/verification';
import { sendSignInCode, type SignInMethod } from '@/lib/api/generated';

export function SignInForm({ methods }: { methods: SignInMethod[] }) {
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const closeCountryList = () => setIsChoosingCountry(false);
  const method = methods.find((candidate) => candidate === selectedMethod) ?? methods[0];
  const form = useDestinationForm({
    method: method ?? 'phone',
    sendCode: (body) => sendSignInCode({ body }),
    onSent: (target) =>
      router.push({
        pathname: '/verify',
        params: { method: target.method, destination: target.destination },
      }),
  });

  if (!method) {
    return <Banner tone="warning" message="We can’t send codes right now. Please try later." />;
  }
  return (
    <>
      {methods.length > 1 && (
        <SegmentedControl
          label="Sign in with"
          options={methods.map((value) => ({ value, label: METHOD_TEXTS[value].name }))}
          value={method}
          onChange={setSelectedMethod}
        />
      )}
      <DestinationField form={form} onCountryPress={() => setIsChoosingCountry(true)} />
      <Button label="Send me a code" isLoading={form.isSending} onPress={form.submit} />
      <Text variant="caption" color="muted" align="center">
        {METHOD_TEXTS[method].hint}
      </Text>
      <Sheet
        hasList
        title={COUNTRY_LIST_TITLE}
        isOpen={isChoosingCountry}
        onClose={closeCountryList}
      >
        <CountryList form={form} onSelected={closeCountryList} />
      </Sheet>
    </>
  );
}
