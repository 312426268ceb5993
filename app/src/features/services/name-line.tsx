import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Field, type FieldProps } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';

/** The name of a row, a column or an add-on, with the button that removes it. */
export function NameLine({
  onRemove,
  ...field
}: FieldProps & { onRemove?: () => void }): ReactNode {
  const { t } = useLingui();
  const name = field.value.trim() || field.label;
  const remove = onRemove && (
    <IconButton icon={Trash} label={t`Remove: ${name}`} color="inkMuted" onPress={onRemove} />
  );
  return <Field hideLabel placeholder={field.label} trailing={remove} {...field} />;
}
