import { BlockedScreen } from '@/features/blocks/blocked-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', BlockedScreen);
