import { BookingsScreen } from '@/features/bookings/bookings-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', BookingsScreen);
