export { OAuthReturnScreen as default } from '@/screens/oauth/OAuthReturnScreen';
