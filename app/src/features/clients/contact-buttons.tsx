import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { openLink } from '@/platform/sharing/links';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import type { Glyph } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { useToast } from '@/ui/toast';

/** Unlike `grow`, it keeps its own width, so a full row wraps. */
const FILL = { flexGrow: 1 };

export function ContactButtons({
  entry: { phone, email, userId },
}: {
  entry: BookEntry;
}): ReactNode {
  const { t } = useLingui();
  const { medium, cramped } = useBreakpoint();
  const toast = useToast();
  const ways = (userId ? 1 : 0) + (phone ? 3 : 0) + (email ? 1 : 0);
  // Four make two even lines on a phone, rather than three and one.
  const share = [FILL, ways === 4 && !medium && !cramped && { flexBasis: '40%' as const }];
  async function open(url: string) {
    if (!(await openLink(url))) toast(t`No app on this device can do that.`);
  }
  const link = (label: string, icon: Glyph, url: string) => (
    <Button
      compact
      variant="secondary"
      style={share}
      icon={icon}
      label={label}
      onPress={() => void open(url)}
    />
  );
  if (ways === 0) return null;
  return (
    <Row wrap gap="sm">
      {userId && (
        <Button
          compact
          variant="secondary"
          style={share}
          icon={MessageCircle}
          label={t`Message`}
          href={`/messages/new?userId=${userId}`}
        />
      )}
      {phone && link(t`Call`, Phone, `tel:${phone}`)}
      {phone && link(t`SMS`, MessageSquareText, `sms:${phone}`)}
      {phone && link('WhatsApp', MessageCircleMore, `https://wa.me/${phone.replace('+', '')}`)}
      {email &&
        link(t`Email`, Mail, `mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
    </Row>
  );
}
