import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { saveFile } from '@/platform/sharing/save-file';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast';

/** Without it, Excel misreads the accents. */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet to fill in, or to try the import with. Its numbers are those kept for fiction. */
export function SampleButton(): ReactNode {
  const { t } = useLingui();
  const toast = useToast();

  async function save() {
    const note = t`Fictional example`;
    const rows = [
      [t`Name`, t`Phone`, t`Email`, t`Notes`],
      ['Aïcha Konaté', '06 39 98 20 01', 'aicha@demo.example', note],
      ['Solène Bellay', '06 39 98 20 02', '', note],
    ];
    const text = BYTE_ORDER_MARK + rows.map((row) => `${row.join(';')}\r\n`).join('');
    try {
      await saveFile(new TextEncoder().encode(text).buffer, t`sample-clients.csv`, 'text/csv');
    } catch {
      toast(t`Could not save the file.`, 'danger');
    }
  }

  return (
    <Button
      compact
      variant="soft"
      icon={Download}
      label={t`Download a sample spreadsheet`}
      style={{ alignSelf: 'flex-start' }}
      onPress={() => void save()}
    />
  );
}
