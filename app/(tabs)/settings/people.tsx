export { SavedPeopleScreen as default } from '@/screens/settings/SavedPeopleScreen';
