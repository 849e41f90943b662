import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppBar, Banner, IconButton, MenuSheet, Screen } from '@/components/design-system';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useQueuedChanges } from '@/hooks/useQueuedRequests';
import { useSheetState } from '@/hooks/useSheetState';
import type { RequestDetail } from '@/lib/api/generated';
import { zRequestDetailsInput } from '@/lib/api/generated/zod.gen';
import { refreshQueries } from '@/lib/queryClient';
import { deserializeDraft } from '@/lib/routeDraft';

import { DetailsSheet } from './DetailsSheet';
import { Invitation, InvitationFooter } from './Invitation';
import { buildMenuItems, type SheetName } from './menuItems';
import { NewDatesSheet } from './NewDatesSheet';
import { NoCommonTimeBanner } from './NoCommonTimeBanner';
import { NoOptionsCard } from './NoOptionsCard';
import { PeopleSection, UnreachedBanner } from './PeopleSection';
import { applyQueuedChange, describeQueuedChange } from './queuedChanges';
import { RankedOptions } from './RankedOptions';
import { RequestHeading } from './RequestHeading';
import { ScheduledRequest } from './ScheduledRequest';
import { SearchingCard } from './SearchingCard';
import { TimeZoneNote } from './TimeZoneNote';
import { useReplySelection } from './useReplySelection';
import { useRequestActions } from './useRequestActions';

function selectLayout({ status, slots, viewerRole, viewerStatus }: RequestDetail) {
  if (status === 'scheduled') return 'scheduled';
  if (viewerStatus === 'declined') return 'noOptions';
  if (status === 'searching') return 'searching';
  if (status !== 'open' || slots.length === 0) return 'noOptions';
  return viewerRole === 'organizer' ? 'rankedOptions' : 'invitation';
}

/** Whether `status` has become `scheduled` since the component mounted. */
function useIsNewlyScheduled(status: RequestDetail['status']): boolean {
  const [wasUnscheduled, setWasUnscheduled] = useState(false);
  if (status !== 'scheduled' && !wasUnscheduled) setWasUnscheduled(true);
  return wasUnscheduled && status === 'scheduled';
}

export function RequestView({ savedRequest }: { savedRequest: RequestDetail }) {
  const queryClient = useQueryClient();
  const queuedChanges = useQueuedChanges()
    .filter(({ requestId }) => requestId === savedRequest.id)
    .map(({ change }) => change);
  const request = queuedChanges.reduce(applyQueuedChange, savedRequest);
  const actions = useRequestActions(request);
  const selection = useReplySelection(request);
  const isCelebrating = useIsNewlyScheduled(request.status);
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  const refusedDetails = deserializeDraft(zRequestDetailsInput, draft);
  const [sheet, setSheet] = useSheetState<SheetName>(refusedDetails && 'details');

  const layout = selectLayout(request);
  const menuItems = buildMenuItems(request, actions, setSheet);
  const waitingChange = actions.isSubmitting ? undefined : queuedChanges.at(-1);
  const hasHero = layout === 'scheduled' || layout === 'invitation';

  function closeSheet() {
    setSheet(undefined);
    if (refusedDetails) router.setParams({ draft: '' });
  }

  const menuButton = menuItems.length > 0 && (
    <IconButton icon="more-horizontal" label="More actions" onPress={() => setSheet('menu')} />
  );
  return (
    <>
      <Screen
        // A new layout starts scrolled to the top.
        key={layout}
        header={<AppBar trailing={menuButton} />}
        footer={
          layout === 'invitation' && <InvitationFooter {...{ request, selection, actions }} />
        }
        onRefresh={() => refreshQueries(queryClient)}
      >
        {!hasHero && <RequestHeading request={request} />}
        <OfflineBanner />
        {waitingChange && (
          <Banner
            icon="upload-cloud"
            title="Waiting to send."
            message={describeQueuedChange(request, waitingChange)}
          />
        )}
        {layout === 'searching' && <SearchingCard {...request} />}
        {layout === 'noOptions' && <NoOptionsCard {...{ request, actions }} />}
        {layout === 'invitation' && <Invitation {...{ request, selection }} />}
        {layout === 'rankedOptions' && (
          <>
            <TimeZoneNote requestTimeZone={request.timeZone} />
            <UnreachedBanner request={request} />
            <NoCommonTimeBanner {...{ request, actions }} />
            <RankedOptions {...{ request, actions }} />
          </>
        )}
        {layout === 'scheduled' && request.chosenSlot && (
          <ScheduledRequest
            {...{ request, actions, isCelebrating }}
            slot={request.chosenSlot}
            onEditDetails={() => setSheet('details')}
          />
        )}
        <PeopleSection request={request} />
      </Screen>
      {sheet === 'menu' && <MenuSheet title="Manage plan" items={menuItems} onClose={closeSheet} />}
      {sheet === 'newDates' && <NewDatesSheet {...{ request, actions }} onClose={closeSheet} />}
      {sheet === 'details' && (
        <DetailsSheet
          {...{ request, actions }}
          refusedDetails={refusedDetails}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
