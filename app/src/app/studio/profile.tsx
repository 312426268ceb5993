import { gated } from '@/features/navigation/role-gate';
import { ProfileEditor } from '@/features/providers/profile-editor';

export default gated('provider', ProfileEditor);
