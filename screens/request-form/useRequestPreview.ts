import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useConnection';
import { getErrorMessage } from '@/lib/api/errors';
import { parseRequestLine, type RequestPreview } from '@/lib/api/generated';
import { getRegionCode } from '@/lib/people';

const DEBOUNCE_MS = 150;

/** Holds the one-line text and the server's most recent reading of it. */
export function useRequestPreview(profileId: string | null) {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [result, setResult] = useState<{ text: string; preview: RequestPreview } | null>(null);
  const trimmedText = text.trim();

  // A mutation is not persisted, and runs the `onSuccess` of its latest call only.
  const { mutate, mutateAsync, reset, error } = useMutation({
    async mutationFn(requestText: string) {
      const body = { text: requestText, profileId, regionCode: getRegionCode() };
      return { text: requestText, preview: (await parseRequestLine({ body })).data };
    },
  });

  useEffect(() => {
    if (!trimmedText || !isOnline) return;
    const timer = setTimeout(() => mutate(trimmedText, { onSuccess: setResult }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText, profileId, isOnline, mutate]);

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText.trim()) return;
    reset();
    setResult(null);
  }

  const preview = result?.preview ?? null;
  const isOutdated = trimmedText !== (result?.text ?? '');

  /** Resolves to the preview of the current text, or to the last one if parsing fails. */
  async function flushPreview(): Promise<RequestPreview | null> {
    if (!isOutdated || !isOnline) return preview;
    return mutateAsync(trimmedText, { onSuccess: setResult }).then(
      (nextResult) => nextResult.preview,
      () => preview,
    );
  }

  const errorMessage = error && isOutdated ? getErrorMessage(error) : undefined;
  return { text, changeText, preview, errorMessage, flushPreview };
}
