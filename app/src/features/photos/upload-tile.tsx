import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { ProgressBar } from '@/ui/progress-bar';
import { space } from '@/ui/tokens';

import { isHopeless, type Upload, type Uploads } from './use-uploads';

interface UploadTileProps {
  upload: Upload;
  uploads: Uploads;
  /** About how wide it is drawn. It fills its parent. */
  width: number;
}

/** A picked picture with its progress, or its retry, and a button to take it away. */
export function UploadTile({ upload, uploads, width }: UploadTileProps): ReactNode {
  const { t } = useLingui();
  const number = uploads.items.indexOf(upload) + 1;
  const { picture, photo, progress } = upload;
  const failed = upload.error !== undefined;
  return (
    <View>
      <Photo
        photo={photo ?? picture}
        alt={t`Photo ${number}`}
        width={width}
        style={(failed || !photo) && styles.waiting}
      />
      {failed && (
        <View style={[StyleSheet.absoluteFill, styles.verdict]}>
          {isHopeless(upload.error) ? (
            <Icon icon={CircleAlert} size="xl" color="danger" label={t`Refused`} />
          ) : (
            <IconButton
              icon={RotateCw}
              variant="primary"
              label={t`Send photo ${number} again`}
              onPress={() => uploads.retry(upload)}
            />
          )}
        </View>
      )}
      {!failed && !photo && (
        <View style={styles.progress}>
          <ProgressBar label={t`Sending photo ${number}`} value={progress} />
        </View>
      )}
      <View style={styles.corner}>
        <IconButton
          icon={X}
          variant="raised"
          label={t`Remove photo ${number}`}
          onPress={() => uploads.remove(upload)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { opacity: 0.5 },
  verdict: { alignItems: 'center', justifyContent: 'center', paddingTop: space.xl },
  progress: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
});
