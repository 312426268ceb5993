import { MAX_PICTURE_PIXELS } from '@tresse/contract/photos/schemas';
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

interface Frame {
  width: number;
  height: number;
  decode(): Promise<{ width: number; height: number; data: Uint8ClampedArray }>;
}

/** The RGBA pixels of a HEIC's first picture, with the container's rotation applied. */
export default async function decodeHeic(buffer: Uint8Array): Promise<unknown> {
  // The library's types leave out the frames' sizes and `dispose`.
  const frames = (await decode.all({ buffer })) as Frame[] & { dispose(): void };
  try {
    const [frame] = frames;
    // The size checked before was the primary picture's, which need not be the first.
    if (!frame || frame.width * frame.height > MAX_PICTURE_PIXELS) throw new Error('No picture');
    const pixels = await frame.decode();
    const handOver = { [valueSymbol]: pixels, [transferableSymbol]: [pixels.data.buffer] };
    return move(handOver as never);
  } finally {
    frames.dispose();
  }
}
