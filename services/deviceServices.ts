import { Share } from 'react-native';

import { authBrowser } from './authBrowser';
import { calendar } from './calendar';
import { contacts } from './contacts';
import { DateTimePicker } from './DateTimePicker';
import { network } from './network';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { openSocket } from './socket';
import { tokenStore } from './tokenStore';
import type { DeviceServices } from './types';

export const deviceServices: DeviceServices = {
  tokenStore,
  contacts,
  calendar,
  notifications,
  authBrowser,
  photoPicker,
  network,
  DateTimePicker,
  openSocket,
  share: {
    async shareText(text) {
      await Share.share({ message: text });
    },
  },
};
