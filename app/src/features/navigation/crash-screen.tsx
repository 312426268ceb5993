import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { reportCrash } from '@/platform/crashes/crash-reports';
import { dismissPreview } from '@/platform/preview/dismiss';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

/** Stands outside every provider, and may be shown because no catalogue could be loaded. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { colors } = useTheme();
  useEffect(() => {
    dismissPreview();
    reportCrash(error);
  }, [error]);

  const lacksCode = error.name === 'AsyncRequireError';
  const [title, action] = i18n.locale
    ? [
        lacksCode ? t`Could not load this page. Check your connection.` : t`Something went wrong`,
        t`Restart Tresse`,
      ]
    : ['Tresse n’a pas pu démarrer\nTresse could not start', 'Réessayer · Try again'];
  return (
    <Stack
      role="main"
      grow
      gap="xl"
      padding="xl"
      align="center"
      justify="center"
      style={{ backgroundColor: colors.canvas }}
    >
      <Text variant="heading" level={1} align="center">
        {title}
      </Text>
      {/* Rendering again is not enough: a screen whose code failed to load stays failed. */}
      <Button label={action} onPress={() => void reloadAppAsync()} />
    </Stack>
  );
}
