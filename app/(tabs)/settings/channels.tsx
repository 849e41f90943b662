export { ChannelsScreen as default } from '@/screens/channels/ChannelsScreen';
