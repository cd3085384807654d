import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { serverUrl } from './serverUrl';

/** Opens a page of the server, or a full address, over the app or in a new browser tab. */
export function openPage(pathOrUrl: string): void {
  const url = serverUrl(pathOrUrl);
  void (Platform.OS === 'web' ? Linking.openURL(url) : openBrowserAsync(url));
}
