export { HolidayRegionScreen as default } from '@/screens/settings/HolidayRegionScreen';
