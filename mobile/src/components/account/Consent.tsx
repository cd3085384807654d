import { SERVER_PAGES } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { serverUrl } from '@/lib/api/serverUrl';

const LINKS = [
  { label: 'Community rules', page: SERVER_PAGES.rules },
  { label: 'Privacy', page: SERVER_PAGES.privacy },
  { label: 'Contact', page: SERVER_PAGES.contact },
];

/** Stands under every sign-in button. */
export function Consent(): ReactElement {
  return (
    <View>
      <AppText kind="small" tone="faded" className="text-center">
        By continuing, you accept the rules.
      </AppText>
      <View className="-mx-3 -my-2 flex-row flex-wrap justify-center">
        {LINKS.map(({ label, page }) => (
          <Touchable
            key={page}
            role="link"
            // On iOS the sign-in dialog would cover a page that opened inside the app.
            onPress={() => void Linking.openURL(serverUrl(page))}
            className="min-h-11 justify-center px-2"
          >
            <AppText kind="small" tone="faded" className="underline">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
