import { AccountsScreen } from '@/features/curation/accounts-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('curator', AccountsScreen);
