import { useLingui } from '@lingui/react/macro';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Labelled, type Labels } from '@/ui/labelled';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { PHOTO_RATIO, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { PicturePicker } from './picture-picker';
import { UploadTile } from './upload-tile';
import type { Uploads } from './use-uploads';

const TILE_WIDTH = 104;

/** A few photos in a form. Send `uploads.photoIds` once `uploads.unsettled` is undefined. */
export function PhotosField({
  uploads,
  error,
  ...labels
}: Labels & { uploads: Uploads }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const textScale = Math.max(1, useTextScale());
  return (
    <Labelled {...labels} error={uploads.failure ?? error}>
      <Row wrap gap="sm" align="flex-start" style={styles.tiles}>
        {uploads.items.map((upload) => (
          <View key={upload.key} style={{ width: TILE_WIDTH }}>
            <UploadTile upload={upload} uploads={uploads} width={TILE_WIDTH} />
          </View>
        ))}
        <PicturePicker max={uploads.room} onPicked={uploads.add}>
          {(open) =>
            uploads.room > 0 && (
              <Touchable style={[styles.add, { width: TILE_WIDTH * textScale }]} onPress={open}>
                <Icon icon={ImagePlus} size="lg" color="accent" />
                <Text variant="small" strong color="accent" align="center">
                  {t`Add a photo`}
                </Text>
              </Touchable>
            )
          }
        </PicturePicker>
      </Row>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { paddingVertical: space.xs },
  add: {
    maxWidth: '100%',
    minHeight: TILE_WIDTH / PHOTO_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.lineStrong,
    borderRadius: radius.photo,
  },
}));
