// globalSetup.mjs sets these variables before any test file is loaded.
export const API_URL = process.env.PUBLIC_URL!;
export const PREVIEW_URL = process.env.PREVIEW_URL!;

/** The server's time. Every run starts on Wednesday, March 10, 2027, at 09:00 in New York. */
export function getServerTime(): Date {
  return new Date(Date.now() + Number(process.env.CLOCK_OFFSET_SECONDS) * 1000);
}
