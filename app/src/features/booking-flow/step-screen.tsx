import { useLingui } from '@lingui/react/macro';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { Card } from '@/ui/card';
import { FormScroll } from '@/ui/keyboard';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Row, Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { Summary, TotalBar } from './summary';
import type { Choices } from './use-choices';

const SUMMARY_WIDTH = 340;

interface StepScreenProps {
  choices: Choices;
  step: 1 | 2 | 3;
  title: string;
  /** The step before, for when this one was opened by a link. By default, the profile. */
  back?: Href;
  /** The button that leads on, and whatever must be read before pressing it. */
  action?: ReactNode;
  children: ReactNode;
}

/** One question, with the total always in view: under it on a phone, and beside it when wide. */
export function StepScreen({
  choices,
  step,
  title,
  back = `/stylists/${choices.stylist.id}`,
  action,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useLingui();
  const { wide, cramped, gutter } = useBreakpoint();
  const { chosen } = choices;
  const name = choices.stylist.displayName;
  const subtitle = cramped ? t`Step ${step} of 3` : t`Step ${step} of 3, with ${name}`;
  const heading = { title, back, subtitle };
  const isMovedToSalon = choices.params.place === 'client' && chosen?.visit.place === 'salon';
  const moved = isMovedToSalon && (
    <Notice
      tone="caution"
      message={t`A home visit can’t be booked at the moment, so this appointment is at the stylist’s.`}
    />
  );
  // On the last step it stands by the button that would send the request, wherever she has scrolled.
  const [atHead, byButton] = step === 3 ? [null, moved] : [moved, null];

  if (!wide) {
    const bar = chosen && (
      <>
        <TotalBar choices={{ ...choices, chosen }} />
        {byButton}
        {action}
      </>
    );
    return (
      <Screen {...heading} footer={bar}>
        {atHead}
        {children}
      </Screen>
    );
  }
  const padding = { paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.xxl };
  return (
    <Screen {...heading} width="wide" scroll={false}>
      <Row grow align="stretch">
        <Stack grow>
          <FormScroll footerHeight={0} contentContainerStyle={{ ...padding, gap: space.xl }}>
            {atHead}
            {children}
          </FormScroll>
        </Stack>
        <ScrollView
          style={{ flexGrow: 0, width: SUMMARY_WIDTH + gutter }}
          contentContainerStyle={{ ...padding, paddingLeft: 0 }}
        >
          <Card padding="xl" gap="lg">
            <Summary choices={choices} />
            {byButton}
            {action}
          </Card>
        </ScrollView>
      </Row>
    </Screen>
  );
}
