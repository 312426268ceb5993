import { type ReactNode, useEffect, useState } from 'react';

import { useTheme } from './theme';
import { palettes } from './tokens';

/** A field scrolled into view brings its label above and its error below. */
const LABEL_ROOM = '2.5rem';

/** It reaches the edges, so its ring is drawn inside, over what scrolls. */
const FOCUSED_SCROLLER = '[role=group][tabindex="0"]:focus-visible';

/** What the kit needs around it in a browser. */
export function Root({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  const ring = useIsTouching() ? 'none' : `2px solid ${colors.accent}`;
  return (
    <>
      <style>{`
        html{color-scheme:${scheme};-webkit-font-smoothing:antialiased}
        body{background:${colors.canvas}}
        *{scrollbar-width:thin;scrollbar-color:${colors.line} transparent;-webkit-tap-highlight-color:transparent}
        :focus-visible{outline:${ring}}
        [data-ground=dark] :focus-visible{outline-color:${palettes.dark.accent}}
        :where(:focus-visible){outline-offset:2px}
        ${FOCUSED_SCROLLER}{outline-offset:-2px}
        ${FOCUSED_SCROLLER}>*{z-index:-1}
        [data-until-covered]:not(:only-child){display:none}
        input:focus-visible,textarea:focus-visible,[tabindex="-1"]:not([role=radio]):focus-visible{outline:none}
        input,textarea{scroll-margin-block:${LABEL_ROOM}}
        ::selection{background:${colors.accent};color:${colors.onAccent}}
      `}</style>
      {children}
    </>
  );
}

/** Browsers take anyone who has typed for a keyboard's user, and frame what is focused next. */
function useIsTouching(): boolean {
  const [isTouching, setTouching] = useState(() => matchMedia('(pointer: coarse)').matches);
  useEffect(() => {
    const onPointer = ({ pointerType }: PointerEvent) => setTouching(pointerType === 'touch');
    const onKey = ({ key }: KeyboardEvent) => {
      if (key === 'Tab' || !document.activeElement?.matches('input, textarea')) setTouching(false);
    };
    addEventListener('pointerdown', onPointer, true);
    addEventListener('keydown', onKey, true);
    return () => {
      removeEventListener('pointerdown', onPointer, true);
      removeEventListener('keydown', onKey, true);
    };
  }, []);
  return isTouching;
}
