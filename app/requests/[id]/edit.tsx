export { EditRequestScreen as default } from '@/screens/request-form/EditRequestScreen';
