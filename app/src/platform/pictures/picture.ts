/** A picture that is still on the device. */
export interface Picture {
  /** What an image component can show. */
  uri: string;
  /** Its bytes, in a browser. */
  blob?: Blob;
}

export type PictureSource = 'camera' | 'library';

/** Empty when the person gives up. */
export type Picked = Picture[] | 'denied';

export interface Sending {
  url: string;
  headers: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Sent {
  status: number;
  body: string;
}

/** The server encodes it again, so this errs on the high side. */
export const QUALITY = 0.85;
