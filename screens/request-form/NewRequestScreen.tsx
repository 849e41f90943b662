import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentProps, useState } from 'react';

import { AppBar, Banner, Screen } from '@/components/design-system';
import { QueryPlaceholder } from '@/components/QueryContent';
import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';
import { createRequestMutation } from '@/hooks/requestFormMutations';
import { useQueuedMutation } from '@/hooks/useQueuedMutation';
import { useSchedulingRequest } from '@/hooks/useSchedulingRequests';

import { createRepeatValues, EMPTY_VALUES, parseDraft } from './formValues';
import { RequestForm } from './RequestForm';

/** `from` is the id of a request to plan again, and `draft` the body of a refused one. */
export function NewRequestScreen() {
  const { from, draft } = useLocalSearchParams<{ from?: string; draft?: string }>();
  if (from) return <PlanAgainForm sourceRequestId={from} />;

  const draftValues = parseDraft(draft);
  return (
    <CreationForm
      title="New request"
      initialValues={EMPTY_VALUES}
      draftValues={draftValues}
      notice={draftValues && <Banner message="Here’s what you typed. Nobody is invited yet." />}
    />
  );
}

function PlanAgainForm({ sourceRequestId }: { sourceRequestId: string }) {
  const title = 'Plan again';
  const query = useSchedulingRequest(sourceRequestId);
  if (!query.data) {
    return (
      <Screen header={<AppBar title={title} leading="close" />}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const initialValues = createRepeatValues(query.data);
  const omitsGuests = initialValues.people.length < query.data.participants.length - 1;
  const message = omitsGuests
    ? 'Same plan, new dates. Add anyone who isn’t on Whenabouts by their number or handle.'
    : 'Same people, same plan, new dates. Change anything you like.';
  return (
    <CreationForm
      title={title}
      initialValues={initialValues}
      notice={<Banner icon="repeat" message={message} />}
    />
  );
}

type CreationFormProps = Pick<
  ComponentProps<typeof RequestForm>,
  'title' | 'initialValues' | 'draftValues' | 'notice'
>;

function CreationForm(props: CreationFormProps) {
  const [id] = useState(randomUUID);
  const { submit } = useQueuedMutation(createRequestMutation);
  const { promptForPermissionOnce } = useNotificationSettings();
  return (
    <RequestForm
      {...props}
      submitLabel="Find times"
      onSubmit={(body, timeZone) => submit({ body: { ...body, id }, timeZone })}
      onSubmitted={() => {
        router.replace(`/requests/${id}`);
        void promptForPermissionOnce();
      }}
    />
  );
}
