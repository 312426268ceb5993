import { gated } from '@/features/navigation/role-gate';
import { ApplicationScreen } from '@/features/providers/application-screen';

export default gated('provider', ApplicationScreen);
