import { type ReactNode, useMemo, useState } from 'react';
import { thumbHashToDataURL } from 'thumbhash';

import { FOCUS, type ImageProps } from './image-props';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

function blurOf(thumbhash: string): string {
  const bytes = Uint8Array.from(atob(thumbhash), (byte) => byte.charCodeAt(0));
  return `url(${thumbHashToDataURL(bytes)})`;
}

// expo-image takes several renders and a fade to show a picture, even one that the browser holds.
export function Image({ source: { uri }, stored, fit, priority, alt }: ImageProps): ReactNode {
  const [ended, setEnded] = useState<{ uri: string; loaded: boolean }>();
  const loaded = ended?.uri === uri ? ended.loaded : undefined;
  const thumbhash = stored?.thumbhash;
  const blur = useMemo(() => thumbhash && blurOf(thumbhash), [thumbhash]);
  const position = `${FOCUS[fit].left} ${FOCUS[fit].top}`;
  return (
    <div
      style={{
        ...FILL,
        background: blur && !loaded ? `${blur} ${position} / ${fit} no-repeat` : undefined,
      }}
    >
      {loaded !== false && (
        <img
          key={stored?.id}
          alt={alt}
          loading={priority ? 'eager' : 'lazy'}
          fetchPriority={priority ? 'high' : 'auto'}
          draggable={false}
          src={uri}
          onLoad={() => setEnded({ uri, loaded: true })}
          onError={() => setEnded({ uri, loaded: false })}
          style={{ ...FILL, objectFit: fit, objectPosition: position, color: 'transparent' }}
        />
      )}
    </div>
  );
}

/** A browser asks the server again for each private photo, so there is nothing to clear. */
export const clearImageCache = (): Promise<void> => Promise.resolve();
