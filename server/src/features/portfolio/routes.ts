import { endpoints } from '@tresse/contract/endpoints';

import { route, type Route } from '../../platform/http/route';
import { addItem, describeItem, moveItem, removeItem } from './edit';
import { listPortfolio } from './queries';

export const portfolioRoutes: Route[] = [
  route(endpoints.listPortfolio, listPortfolio),
  route(endpoints.addPortfolioItem, addItem),
  route(endpoints.describePortfolioItem, describeItem),
  route(endpoints.movePortfolioItem, moveItem),
  route(endpoints.removePortfolioItem, removeItem),
];
