import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { Store } from '@reduxjs/toolkit';
import { photoPath, type PhotoSize } from '@tresse/contract/photos/sizes';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { UiProvider } from '@/ui/ui-provider';

import { imageSource } from './api/request';
import { useConnectionWatch } from './connection/use-connection-watch';
import { useCrashReports } from './crashes/crash-reports';
import { DeviceZoneProvider } from './device-zone';
import { describeError } from './i18n/describe-error';
import { chooseLanguage, restoreLanguage } from './i18n/language';
import { installShell } from './install-shell';
import { letThroughPreview } from './preview/dismiss';
import { useMe } from './session/session';
import { useSessionSync } from './session/use-session-sync';
import type { KeptSlice } from './store/kept-slices';
import { openStore } from './store/store';

interface Props {
  keptSlices: readonly KeptSlice[];
  children: ReactNode;
}

const photoSource = (id: string, size: PhotoSize) => imageSource(photoPath(id, size));

/** Draws nothing, so the splash screen stays, until the store and the language are restored. */
export function PlatformProvider({ keptSlices, children }: Props): ReactNode {
  const [store, setStore] = useState<Store>();

  useEffect(() => {
    Promise.all([openStore(keptSlices), restoreLanguage()]).then(
      ([opened]) => {
        setStore(opened);
      },
      (error: unknown) => {
        // Thrown while rendering, it reaches the error boundary and its retry button.
        setStore(() => {
          throw error;
        });
      },
    );
  }, [keptSlices]);

  if (!store) return null;
  return (
    <Provider store={store}>
      <Upkeep />
      <I18nProvider i18n={i18n}>
        <DeviceZoneProvider>
          <UiProvider describeError={describeError} photoSource={photoSource}>
            {children}
          </UiProvider>
        </DeviceZoneProvider>
      </I18nProvider>
    </Provider>
  );
}

function Upkeep() {
  useConnectionWatch();
  useSessionSync();
  useCrashReports();
  useEffect(installShell, []);
  useEffect(letThroughPreview, []);

  const language = useMe()?.language;
  useEffect(() => {
    if (language) chooseLanguage(language).catch(console.warn);
  }, [language]);
  return null;
}
