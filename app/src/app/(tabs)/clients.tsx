import { ClientsScreen } from '@/features/clients/clients-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', ClientsScreen);
