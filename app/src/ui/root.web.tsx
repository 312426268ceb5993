import type { ReactNode } from 'react';

import { useTheme } from './theme';

/** What the kit needs around it in a browser. */
export function Root({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <>
      <style>{`
        html{color-scheme:${scheme};-webkit-font-smoothing:antialiased}
        body{background:${colors.canvas}}
        *{scrollbar-width:thin;scrollbar-color:${colors.line} transparent;-webkit-tap-highlight-color:transparent}
        :focus-visible{outline:2px solid ${colors.accent}}
        :where(:focus-visible){outline-offset:2px}
        input:focus-visible,textarea:focus-visible,[tabindex="-1"]:not([role=radio]):focus-visible{outline:none}
        ::selection{background:${colors.accent};color:${colors.onAccent}}
      `}</style>
      {children}
    </>
  );
}
