export { NewRequestScreen as default } from '@/screens/request-form/NewRequestScreen';
