import { gated } from '@/features/navigation/role-gate';
import { RulesScreen } from '@/features/providers/rules-screen';

export default gated('provider', RulesScreen);
