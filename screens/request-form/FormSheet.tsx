import { DatesSheet } from './DatesSheet';
import { DurationSheet } from './DurationField';
import type { FormSheetProps } from './FieldSheet';
import { PeopleSheet, type PeopleSheetTarget } from './PeopleSheet';
import { ProfileSheet } from './ProfileSheet';
import { DetailsSheet, TitleSheet } from './TextSheets';
import { TimeOfDaySheet } from './TimeOfDaySheet';

const SHEETS = {
  people: PeopleSheet,
  duration: DurationSheet,
  title: TitleSheet,
  dates: DatesSheet,
  time: TimeOfDaySheet,
  profile: ProfileSheet,
  details: DetailsSheet,
};

export interface OpenSheet extends PeopleSheetTarget {
  name: keyof typeof SHEETS;
}

export function FormSheet({ name, ...props }: FormSheetProps & OpenSheet) {
  const SheetComponent = SHEETS[name];
  return <SheetComponent {...props} />;
}
