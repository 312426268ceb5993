import { NewBookingScreen } from '@/features/calendar/new-booking-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', NewBookingScreen);
