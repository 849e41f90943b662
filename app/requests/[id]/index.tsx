export { RequestDetailScreen as default } from '@/screens/request-detail/RequestDetailScreen';
