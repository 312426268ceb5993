import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useBreakpoint } from '@/ui/breakpoints';
import { focusOnOpen } from '@/ui/focus';
import { ShrinkingScroll } from '@/ui/keyboard';
import { type Query, QueryView } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { InBar } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { UnderToasts } from '@/ui/toast';
import { space } from '@/ui/tokens';

interface DossierProps<Data> {
  query: Query<Data>;
  /** Only once there is something to judge. Fixed below, but on a phone it would hide the case. */
  decision: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

export function Dossier<Data>({ query, decision, children }: DossierProps<Data>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { gutter, medium, sideways } = useBreakpoint();
  const isFixed = medium && !sideways;
  const sides = { paddingHorizontal: gutter };
  const bar = query.currentData && decision(query.currentData);
  return (
    <Stack grow>
      <ShrinkingScroll
        ref={focusOnOpen}
        role="group"
        aria-label={t`Details`}
        tabIndex={0}
        contentContainerStyle={[styles.content, sides]}
      >
        <QueryView
          query={query}
          loading={<SkeletonRows />}
          failed={t`Could not open this`}
          empty={null}
        >
          {children}
        </QueryView>
        {isFixed ? null : bar}
      </ShrinkingScroll>
      {bar && isFixed ? (
        <UnderToasts style={[styles.bar, sides]}>
          <InBar>{bar}</InBar>
        </UnderToasts>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.xxl },
  bar: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
