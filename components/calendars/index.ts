export { CalendarProviderCards } from './CalendarProviderCards';
export { ConnectionGroups } from './ConnectionGroups';
