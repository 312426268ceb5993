import { FlagsScreen } from '@/features/curation/flags-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('curator', FlagsScreen);
