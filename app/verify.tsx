export { VerifyScreen as default } from '@/screens/sign-in/VerifyScreen';
