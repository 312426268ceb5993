import { InboxScreen } from '@/features/notifications/inbox-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', InboxScreen);
