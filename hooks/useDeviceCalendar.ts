import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { getRequest, type RequestDetail } from '@/lib/api/generated';
import {
  type CalendarContext,
  loadWrittenEvents,
  syncEvents,
  writeEvent,
} from '@/lib/deviceCalendar';

import { useAccount } from './useAccount';
import { useCalendarConnections } from './useCalendars';
import { useActiveRequests } from './useSchedulingRequests';

const DEVICE_CALENDAR_KEY = 'deviceCalendar';

/** Runs calendar operations one at a time, across all components. */
function useCalendarOperation() {
  const queryClient = useQueryClient();
  const { calendar } = useDeviceServices();
  const userId = useAccount().data?.id;
  return useMutation({
    scope: { id: DEVICE_CALENDAR_KEY },
    async mutationFn(operation: (context: CalendarContext) => Promise<void>) {
      if (userId) await operation({ calendar, userId });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [DEVICE_CALENDAR_KEY] }),
  });
}

async function fetchRequest(requestId: string): Promise<RequestDetail> {
  return (await getRequest({ path: { request_id: requestId } })).data;
}

/** Syncs the device's calendar after every change or refetch of the request list. */
export function useDeviceCalendarSync(): void {
  const { data: activeRequests, dataUpdatedAt } = useActiveRequests();
  const { data: connections } = useCalendarConnections();
  const hasCalendarConnection = Boolean(connections?.length);
  const { mutate: runOperation } = useCalendarOperation();

  useEffect(() => {
    if (!activeRequests) return;
    const input = { activeRequests, hasCalendarConnection, fetchRequest };
    runOperation((context) => syncEvents(context, input));
  }, [activeRequests, dataUpdatedAt, hasCalendarConnection, runOperation]);
}

/** The state of the request's event on this device, and the action that adds it. */
export function useDeviceCalendarEvent(request: RequestDetail) {
  const { calendar } = useDeviceServices();
  const userId = useAccount().data?.id ?? '';
  const { mutateAsync: runOperation, isPending } = useCalendarOperation();
  const { data } = useQuery({
    queryKey: [DEVICE_CALENDAR_KEY, userId],
    queryFn: async () => ({
      writtenEvents: await loadWrittenEvents(userId),
      permission: await calendar.getPermission(),
    }),
    networkMode: 'always',
    staleTime: 0,
  });

  return {
    writtenEvent: data?.writtenEvents[request.id],
    isPermissionDenied: data?.permission === 'denied',
    isAdding: isPending,
    /** Rejects if the permission is denied or the device has no writable calendar. */
    addEvent: () =>
      runOperation(async (context) => {
        const permission = await calendar.requestPermission();
        if (permission !== 'granted') throw new Error(`calendar permission=${permission}`);
        await writeEvent(context, request);
      }),
  };
}
