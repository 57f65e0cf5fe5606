import { Platform } from 'react-native';
import Config from 'react-native-config';

export const serverUrl: string = Config.SERVER_URL ?? 'http://localhost:8080';

// Google Maps crashes on Android without an API key; Apple Maps needs none.
export const hasMapProvider: boolean = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
