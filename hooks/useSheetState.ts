import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS cannot present a sheet from a screen whose own transition has not ended. */
const SCREEN_TRANSITION_MS = Platform.OS === 'ios' ? 600 : 0;

/** Which of a screen's sheets is open. `initialSheet` opens once the screen has appeared. */
export function useSheetState<SheetId>(initialSheet: SheetId | undefined) {
  const [sheet, setSheet] = useState<SheetId>();
  const [firstSheet] = useState(initialSheet);
  useEffect(() => {
    if (!firstSheet) return;
    const timer = setTimeout(() => setSheet((open) => open ?? firstSheet), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [firstSheet]);
  return [sheet, setSheet] as const;
}
