import { EditProfileScreen } from '@/features/accounts/edit-profile-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('member', EditProfileScreen);
