import { TakingsScreen } from '@/features/clients/takings-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', TakingsScreen);
