import { useLingui } from '@lingui/react/macro';
import type { Review } from '@tresse/contract/reviews/schemas';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';

import { ReportButton } from '@/features/curation/report-button';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { useFormat } from '@/platform/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/stack';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

interface ReviewItemProps {
  review: Review;
  /** Who replied. Left out when that is the reader. */
  stylistName?: string;
  /** Buttons, beneath it. */
  children?: ReactNode;
}

export function ReviewItem({ review, stylistName: name, children }: ReviewItemProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const author = review.authorName ?? t`Former client`;
  const service = review.serviceName;
  const month = format.date(`${review.visitMonth}-01`, 'monthYear');
  return (
    <Stack role="article" gap="md" style={styles.review}>
      <Row gap="md">
        <Avatar name={review.authorName ?? ''} />
        <Stack grow>
          <Text strong>{author}</Text>
          <Row wrap gap="sm">
            <Stars value={review.stars} />
            <Text variant="small" muted>
              {format.day(review.createdAt, 'dayMonthYear')}
            </Text>
          </Row>
        </Stack>
        {!review.isOwn && (
          <ReportButton variant="icon" subject="review" id={review.id} author={author} />
        )}
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      <PhotoStrip photos={review.photos} />
      <Row gap="xs">
        <Icon icon={BadgeCheck} size="sm" color="positive" />
        <Text variant="caption" muted style={styles.visit}>
          {t`Verified visit: ${service}, ${month}`}
        </Text>
      </Row>
      {review.reply ? (
        <Row align="flex-start" style={styles.reply}>
          <Stack grow gap="xxs">
            <Text variant="small" strong>
              {name === undefined ? t`Your reply` : t`${name} replied`}
            </Text>
            <Text variant="small">{review.reply}</Text>
          </Stack>
          {review.isOwn && !review.hidden && (
            <ReportButton variant="icon" subject="reply" id={review.id} />
          )}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  review: { paddingVertical: space.xl },
  visit: { flex: 1 },
  reply: { paddingLeft: space.md, borderLeftWidth: space.xxs, borderColor: colors.line },
}));
