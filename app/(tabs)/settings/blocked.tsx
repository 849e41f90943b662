export { BlockedPeopleScreen as default } from '@/screens/settings/BlockedPeopleScreen';
