import { type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Back, BackButton } from './back-button';
import { useBreakpoint, useColumnWidth } from './breakpoints';
import { useScreenFocus } from './focus';
import { AboveKeyboard, AvoidKeyboard, FormScroll } from './keyboard';
import { usePageTitle } from './page-title';
import { useRefresh } from './refresh';
import { Row, Stack } from './stack';
import { InBar, Text } from './text';
import { makeStyles } from './theme';
import { space, TARGET, widths } from './tokens';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Every screen but a tab has one. */
  back?: Back;
  /** Before the title, such as an Avatar. */
  leading?: ReactNode;
  /** One or two IconButtons or compact Buttons. */
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** False when the content draws its own level 1 heading. */
  header?: boolean;
  width?: keyof typeof widths | 'full';
  /** False when the content scrolls by itself, as a List does. It then gets no padding. */
  scroll?: boolean;
  /** The content reaches the top and the sides. */
  bleed?: boolean;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The footer spans a wide screen, instead of keeping a form's width at its end. */
  wideFooter?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  header = true,
  width = 'reading',
  scroll = true,
  bleed = false,
  footer,
  wideFooter = false,
  onRefresh,
  children,
  ...heading
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter, medium } = useBreakpoint();
  const refresh = useRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  usePageTitle(heading.title);
  const main = useScreenFocus(heading.title);

  const maxWidth = useColumnWidth(width === 'full' ? 'wide' : width);
  const column = [styles.column, width !== 'full' && { maxWidth }];
  const padded = [column, { paddingHorizontal: gutter }];
  const bottom = footer ? 0 : insets.bottom;
  const narrowFooter = medium && !wideFooter && (width === 'wide' || width === 'full');
  const top = header && (
    <View style={padded}>
      <InBar>
        <Header {...heading} />
      </InBar>
    </View>
  );
  const bar = footer ? (
    <View
      style={[styles.footer, { paddingBottom: space.md + insets.bottom }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <View style={padded}>
        <Stack gap="sm" style={narrowFooter && styles.atTheEnd}>
          <InBar>{footer}</InBar>
        </Stack>
      </View>
    </View>
  ) : null;

  return (
    <View
      ref={main}
      role="main"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {scroll ? (
        <>
          {top}
          <FormScroll
            footerHeight={footerHeight}
            refreshControl={refresh && <RefreshControl {...refresh} />}
            contentContainerStyle={[styles.content, { paddingBottom: space.xxl + bottom }]}
          >
            <Stack gap="xl" style={[styles.content, bleed ? column : [padded, styles.clear]]}>
              {children}
            </Stack>
          </FormScroll>
          <AboveKeyboard>{bar}</AboveKeyboard>
        </>
      ) : (
        <AvoidKeyboard>
          {top}
          <Stack grow style={[column, { paddingBottom: bottom }]}>
            {children}
          </Stack>
          {bar}
        </AvoidKeyboard>
      )}
    </View>
  );
}

function Header({ title, subtitle, back, leading, actions }: HeaderProps) {
  const styles = useStyles();
  const { medium, cramped } = useBreakpoint();
  const [onPhone, onDesk] = back
    ? ([cramped && leading ? 'name' : 'heading', 'title'] as const)
    : (['title', 'display'] as const);
  return (
    <Row gap="sm" wrap={cramped && !leading} style={[styles.header, medium && styles.headerRoomy]}>
      <Row gap="sm" style={styles.titles}>
        {back && (
          <View style={styles.back}>
            <BackButton to={back} />
          </View>
        )}
        {leading}
        <Stack style={styles.titles}>
          <Text level={1} variant={medium ? onDesk : onPhone} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" muted numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {actions ? (
        <Row gap="xs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { width: '100%', alignSelf: 'center' },
  atTheEnd: { width: '100%', maxWidth: widths.form, alignSelf: 'flex-end' },
  content: { flexGrow: 1 },
  clear: { paddingTop: space.sm },
  header: { minHeight: TARGET + space.lg, paddingVertical: space.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { marginLeft: 'auto' },
  headerRoomy: { paddingTop: space.xxl, paddingBottom: space.lg },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
