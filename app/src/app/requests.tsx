import { RequestsScreen } from '@/features/dashboard/requests-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', RequestsScreen);
