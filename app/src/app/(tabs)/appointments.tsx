import { AppointmentsScreen } from '@/features/bookings/appointments-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('client', AppointmentsScreen);
