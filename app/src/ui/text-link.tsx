import { type Href, Link } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from './text';

/** A link within a sentence. One that stands alone is a quiet Button with an `href`. */
export function TextLink({ href, children }: { href: Href; children: ReactNode }): ReactNode {
  return (
    <Link href={href} asChild>
      <Text color="accent" style={{ textDecorationLine: 'underline' }}>
        {children}
      </Text>
    </Link>
  );
}
