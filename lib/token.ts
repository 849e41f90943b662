import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

const claimsSchema = z.object({ sub: z.string(), iat: z.number(), exp: z.number() });

function readClaims(token: string): z.infer<typeof claimsSchema> {
  return claimsSchema.parse(jwtDecode(token));
}

export function getTokenUserId(token: string): string {
  return readClaims(token).sub;
}

/** Returns true once half of the token's lifetime has passed. */
export function isRenewalDue(token: string, now: Date): boolean {
  const { iat, exp } = readClaims(token);
  return now.getTime() / 1000 >= (iat + exp) / 2;
}
