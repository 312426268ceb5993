import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { joined } from '@/ui/joined';

import { LazyReportSheet } from './lazy-report-sheet';
import { type Reportable, useReportTitle } from './report-title';

interface ReportButtonProps {
  subject: Reportable;
  id: string;
  /** Tells it from its neighbours, for screen readers. */
  author?: string;
  /** `icon` is a small flag, and `raised` one that stays legible over a photo. */
  variant?: 'text' | 'icon' | 'raised';
  /** Of a booking: it has not begun. */
  isAhead?: boolean;
  /** For a parent that draws the sheet itself. */
  onOpen?: () => void;
}

/** A visitor is sent to sign in first. */
export function ReportButton({
  subject,
  id,
  author,
  variant = 'text',
  isAhead,
  onOpen,
}: ReportButtonProps): ReactNode {
  const { t } = useLingui();
  const title = joined(useReportTitle(subject), author);
  const signedIn = useRequireSignIn();
  const [open, setOpen] = useState(false);
  const onPress = onOpen ?? (() => setOpen(signedIn()));
  return (
    <>
      {variant === 'text' ? (
        <Button
          compact
          variant="quiet"
          icon={Flag}
          label={t`Report`}
          accessibilityLabel={title}
          onPress={onPress}
        />
      ) : (
        <IconButton
          icon={Flag}
          label={title}
          variant={variant === 'raised' ? 'raised' : 'plain'}
          color={variant === 'raised' ? 'ink' : 'inkMuted'}
          onPress={onPress}
        />
      )}
      {open && (
        <LazyReportSheet
          subject={subject}
          id={id}
          isAhead={isAhead}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
