import type { IconName } from '@/components/design-system';
import type { Tone } from '@/constants/theme';
import { formatDateRange, formatDuration } from '@/lib/format';
import { getPersonName, type Person } from '@/lib/people';
import { getFirstName } from '@/lib/requestFormat';

import type { OpenSheet } from './FormSheet';
import { formatTimeSelection } from './labels';
import type { RequestFormModel } from './useRequestForm';

const MAX_LISTED_NAME_COUNT = 3;

interface LineChip {
  label: string;
  icon: IconName;
  tone: Tone;
  sheet: OpenSheet;
}

/** "Sam, Lee" or "Sam, Lee, Ana +2" */
function summarizePeople(people: Person[]): string {
  const names = people
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((person) => getFirstName(person.name) || getPersonName(person));
  const otherCount = people.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
}

/** One chip for each part that the form has, and a question for each that it lacks. */
export function listLineChips({
  values,
  unresolvedPeople,
  problems,
}: RequestFormModel): LineChip[] {
  const { people, dates, duration, time } = values;
  const chips: LineChip[] = [];
  const addChip = (label: string, icon: IconName, tone: Tone, sheet: OpenSheet) =>
    chips.push({ label, icon, tone, sheet });

  if (people.length > 0) addChip(summarizePeople(people), 'users', 'success', { name: 'people' });
  else if (unresolvedPeople.length === 0) addChip('Who?', 'users', 'warning', { name: 'people' });

  for (const unresolvedPerson of unresolvedPeople) {
    const { text, match } = unresolvedPerson;
    const label = match === 'ambiguous' ? `Which ${text}?` : `Who’s ${text}?`;
    addChip(label, 'user', 'warning', { name: 'people', unresolvedPerson });
  }

  const datesLabel = dates ? formatDateRange(dates.rangeStart, dates.rangeEnd) : 'When?';
  addChip(datesLabel, 'calendar', dates ? 'primary' : 'warning', { name: 'dates' });

  const durationLabel = duration ? formatDuration(duration) : 'How long?';
  addChip(durationLabel, 'clock', duration ? 'accent' : 'warning', { name: 'duration' });

  if (problems.some(({ field }) => field === 'time')) {
    addChip('What time?', 'sunset', 'warning', { name: 'time' });
  } else if (time.timeOfDay !== 'automatic') {
    addChip(formatTimeSelection(time), 'sunset', 'primary', { name: 'time' });
  }
  return chips;
}
