export { DayTrack } from './DayTrack';
export { createProfileInput, MAX_PROFILE_NAME_LENGTH, profileSchema } from './profileForm';
export { TimeZonePicker } from './TimeZonePicker';
export { WeekEditor } from './WeekEditor';
