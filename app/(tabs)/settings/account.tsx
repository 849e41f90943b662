export { AccountScreen as default } from '@/screens/settings/AccountScreen';
