import { gated } from '@/features/navigation/role-gate';
import { TemplatesScreen } from '@/features/services/templates-screen';

export default gated('provider', TemplatesScreen);
