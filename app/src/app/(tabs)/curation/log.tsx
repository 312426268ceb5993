import { LogScreen } from '@/features/curation/log-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('curator', LogScreen);
