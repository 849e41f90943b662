export { DeletionPendingScreen as default } from '@/screens/deletion/DeletionPendingScreen';
