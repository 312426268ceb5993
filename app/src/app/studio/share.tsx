import { gated } from '@/features/navigation/role-gate';
import { ShareScreen } from '@/features/providers/share-screen';

export default gated('provider', ShareScreen);
