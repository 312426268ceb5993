import { gated } from '@/features/navigation/role-gate';
import { ServiceEditor } from '@/features/services/service-editor';

export default gated('provider', ServiceEditor);
