import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { serverUrl } from '@/lib/api/serverUrl';
import { showToast } from '@/store/toast';

/** Opens the system's share sheet with a text and a link. Without a sheet, copies the link. */
export async function shareLink(text: string, path: string): Promise<void> {
  const url = serverUrl(path);
  try {
    // Android drops `url`, so there the link goes in the message.
    await Share.share(
      Platform.OS === 'android' ? { message: `${text}\n${url}` } : { message: text, url },
    );
  } catch (error) {
    const wasCancelled = error instanceof Error && error.name === 'AbortError';
    if (wasCancelled) return;
    if (await setStringAsync(url)) showToast('Link copied');
    else showToast(`Copy this link: ${url}`, 'info');
  }
}
