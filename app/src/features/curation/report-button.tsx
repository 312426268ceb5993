import { useLingui } from '@lingui/react/macro';
import type { ReportSubject } from '@tresse/contract/curation/schemas';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';

import { LazyReportSheet } from './lazy-report-sheet';
import { useReportTitle } from './report-title';

interface ReportButtonProps {
  subject: ReportSubject;
  id: string;
  /** `icon` is a small flag, and `raised` one that stays legible over a photo. */
  variant?: 'text' | 'icon' | 'raised';
}

/** A visitor is sent to sign in first. */
export function ReportButton({ subject, id, variant = 'text' }: ReportButtonProps): ReactNode {
  const { t } = useLingui();
  const title = useReportTitle(subject);
  const signedIn = useRequireSignIn();
  const [open, setOpen] = useState(false);
  const onPress = () => setOpen(signedIn());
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
      {open && <LazyReportSheet subject={subject} id={id} onClose={() => setOpen(false)} />}
    </>
  );
}
