// The `draft` route parameter carries the body of a refused write back to its form.
import type { ZodType } from 'zod';

/** The router percent-decodes a parameter twice, so "%" is written as its JSON escape. */
export function serializeDraft(body: object): string {
  return JSON.stringify(body).replaceAll('%', '\\u0025');
}

export function deserializeDraft<Body>(schema: ZodType<Body>, draft?: string): Body | undefined {
  if (!draft) return undefined;
  try {
    return schema.parse(JSON.parse(draft));
  } catch {
    // Any deep link can set the parameter.
    return undefined;
  }
}
