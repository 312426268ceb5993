import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { Row } from '@/ui/stack';

export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Row>
      <Button variant="soft" compact icon={Plus} label={label} onPress={onPress} />
    </Row>
  );
}
