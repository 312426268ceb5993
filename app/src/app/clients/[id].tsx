import { ClientScreen } from '@/features/clients/client-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', ClientScreen);
