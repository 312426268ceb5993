import { BookingScreen } from '@/features/bookings/booking-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', BookingScreen);
