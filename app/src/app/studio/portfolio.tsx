import { gated } from '@/features/navigation/role-gate';
import { PortfolioScreen } from '@/features/portfolio/portfolio-screen';

export default gated('provider', PortfolioScreen);
