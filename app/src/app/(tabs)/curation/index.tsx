import { ApplicationsScreen } from '@/features/curation/applications-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('curator', ApplicationsScreen);
