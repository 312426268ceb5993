import { MessagesScreen } from '@/features/chat/messages-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', MessagesScreen);
