import { gated } from '@/features/navigation/role-gate';
import { MyDataScreen } from '@/features/privacy/my-data-screen';

export default gated('signedIn', MyDataScreen);
