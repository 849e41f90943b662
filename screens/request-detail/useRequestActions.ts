import { router } from 'expo-router';

import { navigateBack } from '@/components/design-system';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useNotificationSettings } from '@/contexts/NotificationSettingsContext';
import { useBlockUser } from '@/hooks/useBlockedUsers';
import { useRequireConnection } from '@/hooks/useConnection';
import { useQueuedMutation } from '@/hooks/useQueuedMutation';
import { changeRequestMutation, type RequestChange } from '@/hooks/useSchedulingRequests';
import { toApiError } from '@/lib/api/errors';
import { type RequestDetail, type RerunInput, type SlotDetail } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';
import { getFirstName } from '@/lib/requestFormat';

import * as dialogs from './dialogs';

export type RequestActions = ReturnType<typeof useRequestActions>;

/** What the viewer can do to `request`, each with its confirmation and feedback. */
export function useRequestActions(request: RequestDetail) {
  const { confirm, showError, showToast } = useFeedback();
  const { promptForPermissionOnce } = useNotificationSettings();
  const requireConnection = useRequireConnection();
  const { submit, isSubmitting } = useQueuedMutation(changeRequestMutation);
  const { mutateAsync: blockUser } = useBlockUser();
  const organizerName = getFirstName(request.organizerName);

  const submitChange = (change: RequestChange) =>
    submit({ requestId: request.id, title: request.title, change });

  /** Resolves to whether `change` was sent or queued. */
  async function applyChange(change: RequestChange, sentMessage?: string): Promise<boolean> {
    try {
      const { status } = await submitChange(change);
      if (status === 'sent' && sentMessage) showToast({ message: sentMessage, tone: 'success' });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  async function chooseSlot(slot: SlotDetail) {
    if (!(await confirm(dialogs.buildChoiceDialog(request, slot)))) return;
    try {
      await submitChange({ type: 'choose', body: { slotId: slot.id } });
    } catch (error) {
      const { code, message } = toApiError(error);
      if (code !== 'slot_conflict') return showError(error);
      if (!(await confirm(dialogs.buildConflictDialog(message)))) return;
      await applyChange({ type: 'choose', body: { slotId: slot.id, ignoresConflicts: true } });
    }
  }

  async function sendReply(slotIds: string[]) {
    const body = { slotIds, optionsVersion: request.optionsVersion };
    if (!(await applyChange({ type: 'respond', body }, `Reply sent to ${organizerName}`))) return;
    playSuccessHaptic();
    await promptForPermissionOnce();
  }

  async function declineRequest() {
    if (await confirm(dialogs.buildDeclineDialog(request))) await applyChange({ type: 'decline' });
  }

  async function cancelRequest() {
    if (await confirm(dialogs.buildCancelDialog(request))) await applyChange({ type: 'cancel' });
  }

  async function reopenRequest() {
    if (!(await confirm(dialogs.buildReopenDialog(request)))) return;
    await applyChange({ type: 'reopen', body: {} });
  }

  async function blockOrganizer(userId: string) {
    if (!requireConnection(`block ${organizerName}`)) return;
    if (!(await confirm(dialogs.buildBlockDialog(request)))) return;
    try {
      await blockUser({ path: { user_id: userId } });
    } catch (error) {
      return showError(error);
    }
    navigateBack();
    showToast({ message: `${organizerName} is blocked`, tone: 'success' });
  }

  return {
    isSubmitting,
    /** Rejects with the ApiError of a refusal, for forms that show it themselves. */
    submitChange,
    chooseSlot,
    sendReply,
    declineRequest,
    cancelRequest,
    reopenRequest,
    blockOrganizer,
    joinRequest: () => applyChange({ type: 'join' }, 'You’re in'),
    rerunSearch: (body: RerunInput = {}) => applyChange({ type: 'rerun', body }),
    editRequest: () => router.push(`/requests/${request.id}/edit`),
    editDates: () => router.push(`/requests/${request.id}/edit?field=dates`),
    planAgain: () => router.push(`/requests/new?from=${request.id}`),
  };
}
