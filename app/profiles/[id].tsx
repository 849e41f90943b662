export { EditProfileScreen as default } from '@/screens/profiles/EditProfileScreen';
