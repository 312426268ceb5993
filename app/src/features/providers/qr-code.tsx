import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode, renderSVG } from 'uqr';

import { palettes, radius } from '@/ui/tokens';

/** Scanners want dark on light with a margin of four modules, so the theme does not apply. */
const { ink, surface } = palettes.light;
const OPTIONS = { ecc: 'M', border: 4 } as const;
const SIDE = 232;

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, OPTIONS);
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size, path: squares.join('') };
  }, [text]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ borderRadius: radius.control, overflow: 'hidden' }}
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={surface} />
        <Path d={path} fill={ink} />
      </Svg>
    </View>
  );
}

/** The same code as an SVG file, which prints sharp at any size. */
export const qrCodeFile = (text: string): ArrayBuffer =>
  new TextEncoder().encode(renderSVG(text, OPTIONS)).buffer;
