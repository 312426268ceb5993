import { gated } from '@/features/navigation/role-gate';
import { DeleteAccountScreen } from '@/features/privacy/delete-account-screen';

export default gated('signedIn', DeleteAccountScreen);
