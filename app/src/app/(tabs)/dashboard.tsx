import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', DashboardScreen);
