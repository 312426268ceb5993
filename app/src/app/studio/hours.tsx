import { HoursScreen } from '@/features/availability/hours-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('provider', HoursScreen);
