import { CasesScreen } from '@/features/curation/cases-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('curator', CasesScreen);
