export { TabNavigator as default } from '@/components/TabNavigator';
