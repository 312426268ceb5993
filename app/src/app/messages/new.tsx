import { NewThreadScreen } from '@/features/chat/new-thread-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', NewThreadScreen);
