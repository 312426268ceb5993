import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './backdrop';
import { useBreakpoint, useColumnWidth } from './breakpoints';
import { IconButton } from './icon-button';
import { AvoidKeyboard, ShrinkingScroll } from './keyboard';
import { Modal } from './modal';
import { Row, Stack } from './stack';
import { InBar, Text } from './text';
import { makeStyles } from './theme';
import { radius, shadows, space, widths } from './tokens';

interface SheetProps {
  open: boolean;
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** Keeps its full height, for content that changes as one types. */
  tall?: boolean;
  /** False when the content scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  /** For a sheet that shows one thing after another, so that each opens at its top. */
  page?: string;
  children: ReactNode;
}

/** At the bottom of a phone, and a dialog in a wide window. Its content lives while it is open. */
export function Sheet({ open, ...panel }: SheetProps): ReactNode {
  if (!open) return null;
  return (
    <Modal label={panel.title} onClose={panel.onClose}>
      <Panel {...panel} />
    </Modal>
  );
}

function Panel({
  title,
  onClose,
  footer,
  tall,
  scroll = true,
  page,
  children,
}: Omit<SheetProps, 'open'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { medium } = useBreakpoint();
  const maxWidth = useColumnWidth('form');
  const clearOfBars = { marginTop: top, marginRight: right, marginLeft: left };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <AvoidKeyboard>
        <View style={[styles.stage, medium && styles.centred, clearOfBars]}>
          <Backdrop onPress={onClose} />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              medium
                ? [styles.dialog, { maxWidth, marginBottom: bottom }]
                : { paddingBottom: bottom },
              tall && styles.tall,
            ]}
          >
            <Row gap="sm" align="flex-start" style={styles.header}>
              <InBar>
                <Text variant="heading" level={2} style={styles.title}>
                  {title}
                </Text>
              </InBar>
              <IconButton icon={X} label={t`Close`} onPress={onClose} />
            </Row>
            {scroll ? (
              <ShrinkingScroll key={page} contentContainerStyle={styles.body}>
                {children}
              </ShrinkingScroll>
            ) : (
              children
            )}
            {footer ? (
              <Stack gap="sm" style={styles.footer}>
                <InBar>{footer}</InBar>
              </Stack>
            ) : null}
          </View>
        </View>
      </AvoidKeyboard>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl },
  centred: { justifyContent: 'center', alignItems: 'center', padding: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.high,
  },
  dialog: { width: '100%', borderRadius: radius.sheet, overflow: 'hidden' },
  tall: { height: widths.reading },
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingTop: space.md },
  // Its first line is level with the close button.
  title: { flex: 1, minWidth: 0, paddingVertical: space.sm + space.xxs },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
