import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';

import { hasCamera, pickPictures } from '@/platform/pictures/pick';
import type { Picture, PictureSource } from '@/platform/pictures/picture';
import { openSettings } from '@/platform/system-settings';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

interface PicturePickerProps {
  max: number;
  /** Gets from one to `max` pictures, not yet shrunk. */
  onPicked: (pictures: Picture[]) => void;
  /** Draws the button that opens it. */
  children: (open: () => void) => ReactNode;
}

/** Offers the camera or the library, or goes straight to the files where there is no camera. */
export function PicturePicker({ max, onPicked, children }: PicturePickerProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [step, setStep] = useState<'closed' | 'choosing' | 'denied'>('closed');

  // The sheet stays up meanwhile, since iOS shows no picker over a sheet that is closing.
  async function pickFrom(source: PictureSource) {
    const picked = await pickPictures(source, max).catch(() => undefined);
    if (picked === 'denied') return setStep('denied');

    setStep('closed');
    if (!picked) return toast(t`Your photos couldn’t be opened. Try again.`, 'danger');
    if (picked.length > 0) onPicked(picked.slice(0, max));
    if (picked.length > max) {
      toast(
        t`${plural(max, {
          one: 'There was room for only the first photo.',
          other: 'There was room for only the first # photos.',
        })}`,
      );
    }
  }

  return (
    <>
      {children(() => (hasCamera() ? setStep('choosing') : void pickFrom('library')))}
      <Sheet
        open={step !== 'closed'}
        title={max > 1 ? t`Add photos` : t`Add a photo`}
        onClose={() => setStep('closed')}
      >
        {step === 'denied' && (
          <Notice
            tone="danger"
            message={t`Tresse doesn’t have access to the camera. Allow it in your settings, or choose from your library.`}
            action={{ label: t`Open settings`, onPress: () => void openSettings?.() }}
          />
        )}
        <Ruled>
          <ListRow
            icon={Images}
            title={t`Choose from library`}
            onPress={() => void pickFrom('library')}
          />
          <ListRow icon={Camera} title={t`Take a photo`} onPress={() => void pickFrom('camera')} />
        </Ruled>
      </Sheet>
    </>
  );
}
