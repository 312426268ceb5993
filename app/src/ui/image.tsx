import { Image as NativeImage } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FOCUS, type ImageProps } from './image-props';

export function Image({ source, stored, fit, priority, alt }: ImageProps): ReactNode {
  return (
    <NativeImage
      source={source}
      placeholder={stored && { thumbhash: stored.thumbhash }}
      placeholderContentFit={fit}
      contentFit={fit}
      contentPosition={FOCUS[fit]}
      recyclingKey={stored?.id}
      priority={priority ? 'high' : 'normal'}
      transition={150}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      style={StyleSheet.absoluteFill}
    />
  );
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([NativeImage.clearDiskCache(), NativeImage.clearMemoryCache()]);
}
