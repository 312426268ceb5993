import { gated } from '@/features/navigation/role-gate';
import { ServicesScreen } from '@/features/services/services-screen';

export default gated('provider', ServicesScreen);
