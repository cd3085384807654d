import { Link, type ExternalPathString } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui';
import { splitLinks } from '@/utils/links';

/** Text with its links, to stand inside an AppText. */
export default function LinkedText({ text }: { text: string }): ReactNode {
  // A direction override would make a host read as another.
  return splitLinks(text.replace(/[\u202d\u202e]/g, '')).map((part, index) =>
    part.href ? (
      <Link
        key={index}
        href={part.href as ExternalPathString}
        target="_blank"
        rel="noopener noreferrer nofollow ugc"
        onPress={(event) => event.stopPropagation()}
      >
        <AppText tone="river" className="underline">
          {part.text}
        </AppText>
      </Link>
    ) : (
      part.text
    ),
  );
}
