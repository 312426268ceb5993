import { ThreadScreen } from '@/features/chat/thread-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', ThreadScreen);
