import { useLocalSearchParams } from 'expo-router';

import { AppBar, Banner, EmptyState, navigateBack, Screen } from '@/components/design-system';
import { QueryPlaceholder } from '@/components/QueryContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { updateRequestMutation } from '@/hooks/requestFormMutations';
import { useQueuedMutation, useQueuedVariables } from '@/hooks/useQueuedMutation';
import { useSchedulingRequest } from '@/hooks/useSchedulingRequests';
import type { RequestInput } from '@/lib/api/generated';

import { convertInputToValues, convertRequestToValues, parseDraft } from './formValues';
import { RequestForm } from './RequestForm';

const TITLE = 'Edit request';

/** `draft` is the body of a refused edit, and `field=dates` opens the dates sheet. */
export function EditRequestScreen() {
  const { id, draft, field } = useLocalSearchParams<{
    id: string;
    draft?: string;
    field?: string;
  }>();
  const query = useSchedulingRequest(id);
  const { submit } = useQueuedMutation(updateRequestMutation);
  const queuedEdit = useQueuedVariables(updateRequestMutation).findLast(
    ({ requestId }) => requestId === id,
  );
  const { showToast } = useFeedback();
  const request = query.data;
  const draftValues = parseDraft(draft);
  const isEditable = request?.actions.includes('edit');

  if (!request || (!isEditable && !draftValues)) {
    return (
      <Screen header={<AppBar title={TITLE} leading="close" />}>
        {request ? (
          <EmptyState
            icon="lock"
            tone="neutral"
            title="This plan can’t be edited"
            message="Its organizer can change it only while it’s still open."
            action={{ label: 'Go back', variant: 'tinted', onPress: navigateBack }}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }

  const saveChanges = async (body: RequestInput, timeZone: string) => {
    const savedRangeStart = request.rangeStart;
    const { status } = await submit({ requestId: id, body, timeZone, savedRangeStart });
    showToast({
      message: status === 'sent' ? 'Changes saved' : 'We’ll send your changes when you’re back.',
    });
  };

  return (
    <RequestForm
      title={TITLE}
      submitLabel="Save changes"
      savedRequest={request}
      initialValues={
        queuedEdit ? convertInputToValues(queuedEdit.body) : convertRequestToValues(request)
      }
      draftValues={draftValues}
      initialSheet={field === 'dates' ? { name: 'dates' } : undefined}
      notice={
        isEditable ? (
          <Banner message="If the times change, we’ll send everyone the new options." />
        ) : (
          <Banner tone="warning" message="Here’s what you typed. This plan is no longer open." />
        )
      }
      onSubmit={saveChanges}
      onSubmitted={navigateBack}
    />
  );
}
