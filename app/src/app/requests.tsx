import { RequestsScreen } from '@/features/bookings/requests-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', RequestsScreen);
