import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { PermissionStatus } from '@/services/types';
import { createAccount } from '@/test/factories/account';
import type { FakeCall } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { enterText, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

describe('notifications', () => {
  function renderNotifications(permission: PermissionStatus) {
    const services = createFakeServices();
    services.notifications.permission = permission;
    return renderApp('/settings/notifications', { services });
  }

  test('turning them on asks for the permission', async () => {
    const app = await renderNotifications('undetermined');

    await pressControl('Notify me', 'switch');

    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('switch', { name: 'Notify me' })).toBeChecked();
  });

  test('a denied permission leads to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderNotifications('denied');

    await pressControl('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('the reminder time outlasts a restart', async () => {
    const app = await renderNotifications('granted');

    await pressControl('1 day', 'radio');
    await app.restart('/settings/notifications');

    expect(await screen.findByRole('radio', { name: '1 day' })).toBeChecked();
  });
});

describe('holiday region', () => {
  const COUNTRIES = [
    { code: 'GB', name: 'United Kingdom', subdivisions: [{ code: 'GB-SCT', name: 'Scotland' }] },
    { code: 'US', name: 'United States', subdivisions: [] },
  ];

  async function openHolidayRegion(holidayRegion: string | null) {
    const app = await renderApp('/settings', {
      account: createAccount({ holidayRegion }),
      routes: {
        'GET /holiday-regions': COUNTRIES,
        'PATCH /account': ({ body }: FakeCall) => createAccount(body),
      },
    });
    await pressControl('Holiday region');
    return () => app.api.getCalls('PATCH /account').map(({ body }) => body.holidayRegion);
  }

  test('a searched subdivision shows in Settings', async () => {
    await openHolidayRegion(null);

    await pressControl('Country');
    await enterText('Search for your region', 'scot');
    await pressControl('Scotland', 'radio');
    await pressControl('Back');

    expect(screen.getByText('Scotland, United Kingdom')).toBeVisible();
  });

  test('the country of the device is offered', async () => {
    const listSavedRegions = await openHolidayRegion(null);

    await pressControl('Use United States');

    expect(listSavedRegions()).toEqual(['US']);
  });

  test('the region can be removed', async () => {
    const listSavedRegions = await openHolidayRegion('GB-SCT');

    await pressControl('Remove region');

    expect(listSavedRegions()).toEqual([null]);
  });
});
