import type { AuthBrowser } from '@/services/types';

const POLL_INTERVAL_MS = 50;

/** Returns null while `popup` shows another origin, whose location cannot be read. */
function readPopupUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

export const popupAuthBrowser: AuthBrowser = {
  getReturnUrl: () => `${window.location.origin}/oauth`,

  openAuthSession(authorizationUrl) {
    const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=640');
    if (!popup) return Promise.reject(new Error('the browser blocked the authorization popup'));

    return new Promise((resolve) => {
      const timer = setInterval(() => {
        const url = readPopupUrl(popup);
        const hasReturned = url?.startsWith(popupAuthBrowser.getReturnUrl());
        if (!hasReturned && !popup.closed) return;
        clearInterval(timer);
        popup.close();
        resolve(hasReturned ? url : null);
      }, POLL_INTERVAL_MS);
    });
  },
};
