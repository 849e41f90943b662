export { DeleteDataScreen as default } from '@/screens/deletion/DeleteDataScreen';
