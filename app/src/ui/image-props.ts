/** What the phones' image and the browser's have in common. It fills its parent. */
export interface ImageProps {
  source: { uri: string; headers?: Record<string, string> };
  /** Its blur is drawn until the file arrives, and in its place if it never does. */
  stored: { id: string; thumbhash: string } | undefined;
  /** `cover` crops it, keeping the top, where the hair is. */
  fit: 'cover' | 'contain';
  priority: boolean;
  alt: string;
}

export const FOCUS = {
  cover: { left: '50%', top: '20%' },
  contain: { left: '50%', top: '50%' },
} as const;
