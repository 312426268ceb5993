import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarProps } from './avatar';
import { useBreakpoint } from './breakpoints';
import { type Glyph, Icon, type IconProps } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { type Action, Touchable } from './touchable';

interface ListRowProps extends Action {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  iconProps?: Omit<IconProps, 'icon'>;
  avatar?: AvatarProps;
  leading?: ReactNode;
  /** Plain text at the end of the row. */
  value?: string;
  strongValue?: boolean;
  /** A control here needs a row that cannot itself be pressed. */
  trailing?: ReactNode;
  strong?: boolean;
  danger?: boolean;
  /** The row whose detail is open beside the list. */
  selected?: boolean;
  /** By default, links have one. */
  chevron?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconProps,
  avatar,
  leading,
  value,
  strongValue,
  trailing,
  strong,
  danger,
  selected,
  chevron,
  children,
  ...action
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const ink = danger ? 'danger' : 'ink';
  const { cramped } = useBreakpoint();
  // Centred beside many lines, a picture would drift away from its title.
  const isTall = cramped || Children.toArray(children).length > 0;
  const row = [styles.row, isTall && styles.tall];
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={danger ? 'danger' : 'inkMuted'} beside="body" {...iconProps} />
      )}
      {avatar && <Avatar {...avatar} />}
      {leading}
      <Stack grow gap="xxs" style={styles.middle}>
        <Text strong={strong} color={ink}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
        {value && cramped ? (
          <Text muted={!strongValue} strong={strongValue}>
            {value}
          </Text>
        ) : null}
        {children}
      </Stack>
      {value && !cramped ? (
        <Text muted={!strongValue} strong={strongValue} align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ? <View style={styles.middle}>{trailing}</View> : null}
      {(chevron ?? action.href !== undefined) && (
        <View style={styles.middle}>
          <Icon icon={ChevronRight} color="inkMuted" />
        </View>
      )}
    </>
  );
  if (!action.href && !action.onPress) return <View style={row}>{content}</View>;
  return (
    <Touchable
      {...action}
      {...(selected && { 'aria-current': true })}
      feedback={selected ? 'fade' : 'tint'}
      style={[row, selected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The row overhangs its column, so that its text lines up and its highlight still has margins.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET + space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  tall: { alignItems: 'flex-start' },
  middle: { alignSelf: 'center' },
  selected: { backgroundColor: colors.accentSoft },
  value: { alignSelf: 'center', maxWidth: '50%' },
}));
