import type { ReactNode } from 'react';

import { useTheme } from './theme';

const face = (family: string, weight: number, file: string) =>
  `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;src:url(/fonts/${file}.woff2)}`;

// Scaled to the width of the real face, so that lines break alike before and after it arrives.
const fallback = (family: string, weight: number, locals: string[], percent: number) =>
  `@font-face{font-family:"${family} Fallback";font-weight:${weight};size-adjust:${percent}%;src:${locals.map((name) => `local("${name}")`).join()}}`;

const FONT_FACES = [
  face('Tresse Serif', 400, 'young-serif-400'),
  face('Tresse Sans', 400, 'source-sans-400'),
  face('Tresse Sans', 600, 'source-sans-600'),
  fallback('Tresse Serif', 400, ['Georgia'], 113),
  fallback('Tresse Sans', 400, ['Arial', 'Liberation Sans', 'Roboto'], 94),
  fallback('Tresse Sans', 600, ['Arial Bold', 'Liberation Sans Bold', 'Roboto Medium'], 91),
].join('');

/** What the kit needs around it in a browser. */
export function Root({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <>
      <style>{FONT_FACES}</style>
      <style>{`
        html{color-scheme:${scheme};-webkit-font-smoothing:antialiased}
        body{background:${colors.canvas}}
        *{scrollbar-width:thin;scrollbar-color:${colors.line} transparent;-webkit-tap-highlight-color:transparent}
        :focus-visible{outline:2px solid ${colors.accent};outline-offset:2px}
        input:focus-visible,textarea:focus-visible,[tabindex="-1"]:not([role=radio]):focus-visible{outline:none}
        ::selection{background:${colors.accent};color:${colors.onAccent}}
      `}</style>
      {children}
    </>
  );
}
