import type { Account } from '@/lib/api/generated';

const DAY_SECONDS = 24 * 60 * 60;

/** Returns a valid UUID that ends in `index`. */
export function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: createId(1),
    displayName: 'Maya Chen',
    phone: '+12125550142',
    email: null,
    photoPath: null,
    defaultProfileId: createId(101),
    holidayRegion: null,
    isOnboarded: true,
    erasureDate: null,
    ...overrides,
  };
}

/** Returns an unsigned JWT with a lifetime of 30 days. */
export function createToken(userId: string, { ageDays = 0 } = {}): string {
  const iat = Math.floor(Date.now() / 1000) - ageDays * DAY_SECONDS;
  const claims = { sub: userId, iat, exp: iat + 30 * DAY_SECONDS };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
