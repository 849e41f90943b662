export { NotFoundScreen as default } from '@/screens/errors/NotFoundScreen';
