import { MoveScreen } from '@/features/bookings/move-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', MoveScreen);
