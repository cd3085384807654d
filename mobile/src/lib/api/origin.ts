import Constants from 'expo-constants';

export const API_ORIGIN: string = Constants.expoConfig?.extra?.apiUrl;
