import { TimeOffScreen } from '@/features/availability/time-off-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', TimeOffScreen);
