import { useLingui } from '@lingui/react/macro';
import type { Photo } from '@tresse/contract/photos/schemas';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useEffect } from 'react';

import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Labelled } from '@/ui/labelled';
import { ProgressBar } from '@/ui/progress-bar';
import { Row, Stack } from '@/ui/stack';

import { PicturePicker } from './picture-picker';
import { isHopeless, useUploads } from './use-uploads';

interface AvatarFieldProps {
  /** Gives the initial that stands in for a photo. */
  name: string;
  photo: Photo | null;
  /** Gets an upload that is not in use yet: save its id with the form. */
  onChange: (photo: Photo | null) => void;
  /** True while one is on its way, when saving would leave it out. */
  onBusyChange?: (busy: boolean) => void;
}

export function AvatarField({ name, photo, onChange, onBusyChange }: AvatarFieldProps): ReactNode {
  const { t } = useLingui();
  const uploads = useUploads({ max: 1, onUploaded: onChange });
  const [upload] = uploads.items;
  const busy = upload !== undefined && uploads.failure === undefined;
  useEffect(() => onBusyChange?.(busy), [busy, onBusyChange]);

  const giveUp = () => upload && uploads.remove(upload);
  const quiet = { variant: 'quiet', compact: true } as const;
  return (
    <Labelled hideLabel label={t`Profile photo`} error={uploads.failure}>
      <Row gap="lg">
        <Avatar always size="xl" name={name} photo={busy ? upload.picture : photo} />
        <Stack grow gap="xs">
          {busy && <ProgressBar label={t`Sending your photo`} value={upload.progress} />}
          <Row wrap gap="xs">
            <PicturePicker
              max={1}
              onPicked={(pictures) => {
                giveUp();
                uploads.add(pictures);
              }}
            >
              {(open) => (
                <Button
                  compact
                  variant="secondary"
                  icon={Camera}
                  label={photo ? t`Change photo` : t`Add a photo`}
                  onPress={open}
                />
              )}
            </PicturePicker>
            {busy && <Button {...quiet} label={t`Cancel`} onPress={giveUp} />}
            {upload && !busy && !isHopeless(upload.error) && (
              <Button {...quiet} label={t`Try again`} onPress={() => uploads.retry(upload)} />
            )}
            {photo && !upload && (
              <Button {...quiet} label={t`Remove photo`} onPress={() => onChange(null)} />
            )}
          </Row>
        </Stack>
      </Row>
    </Labelled>
  );
}
