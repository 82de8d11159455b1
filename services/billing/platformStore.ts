import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

export const STORE_NAME = isAndroid ? 'Google Play' : 'App Store';

export const SUBSCRIPTION_MANAGEMENT_URL = isAndroid
  ? 'https://play.google.com/store/account/subscriptions'
  : 'https://apps.apple.com/account/subscriptions';
