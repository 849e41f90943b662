export { ProfileEditor as default } from '@/screens/profiles/ProfileEditor';
