import { type Href, Link } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/ui/theme';

/** A web address, without the punctuation of the sentence around it. */
const ADDRESS = /(https?:\/\/[^\s<>"«»]*[^\s<>"«».,;:!?)\]’'…])/;

/** For the inside of a Text. People send their inspiration as links. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return text.split(ADDRESS).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Link
        key={index}
        href={part as Href}
        target="_blank"
        rel="noopener noreferrer"
        style={{ color: colors.accent, textDecorationLine: 'underline' }}
      >
        {part}
      </Link>
    ),
  );
}
