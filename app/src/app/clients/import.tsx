import { ImportScreen } from '@/features/clients/import-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', ImportScreen);
