import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';

import type { PagerProps } from './pager-props';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function Pager<Item>({
  items,
  renderItem,
  width,
  height,
  index,
  onIndexChange,
}: PagerProps<Item>): ReactNode {
  const { t } = useLingui();
  const [position, count] = [index + 1, items.length];
  const track = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    // When a finger brought the page into view, the browser finishes the move by itself.
    if (track.current && pageInView(track.current) !== index) {
      track.current.scrollLeft = index * width;
    }
  }, [index, width]);

  useEffect(() => {
    function turn(event: KeyboardEvent) {
      const next = index + (STEPS[event.key] ?? 0);
      if (next === index || next < 0 || next >= count) return;
      event.preventDefault();
      track.current?.focus();
      onIndexChange(next);
    }
    // The full-screen viewer opens with the focus on its Close button.
    const scope = track.current?.closest<HTMLElement>('[role=dialog]') ?? track.current;
    scope?.addEventListener('keydown', turn);
    return () => scope?.removeEventListener('keydown', turn);
  });

  return (
    <div
      ref={track}
      role="group"
      aria-label={t`${position} of ${count}`}
      tabIndex={0}
      onScroll={({ currentTarget }) => {
        const page = pageInView(currentTarget);
        if (page !== index && page in items) onIndexChange(page);
      }}
      style={{
        display: 'flex',
        width,
        height,
        overflow: 'auto hidden',
        overscrollBehaviorX: 'contain',
        scrollSnapType: 'x mandatory',
        scrollbarWidth: 'none',
        outlineOffset: -2,
        isolation: 'isolate',
      }}
    >
      {items.map((item, page) => (
        <div
          key={page}
          inert={page !== index}
          aria-hidden={page !== index}
          style={{
            display: 'grid',
            flex: '0 0 100%',
            scrollSnapAlign: 'start',
            scrollSnapStop: 'always',
            // Under the focus ring.
            zIndex: -1,
          }}
        >
          {Math.abs(page - index) <= 1 && renderItem(item, page)}
        </div>
      ))}
    </div>
  );
}

const pageInView = (track: HTMLElement) => Math.round(track.scrollLeft / track.clientWidth);
