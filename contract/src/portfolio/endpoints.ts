import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById, Id, integer, pageOf } from '../primitives';
import { MAX_PORTFOLIO_ITEMS, OwnPortfolioItem, PortfolioDetails } from './schemas';

const write = { access: 'provider', changes: ['portfolio', 'provider'] } as const;

export const portfolioEndpoints = {
  listPortfolio: {
    method: 'GET',
    path: '/me/portfolio',
    summary: 'The caller’s whole portfolio, in order',
    access: 'provider',
    output: pageOf(OwnPortfolioItem),
    reads: ['portfolio'],
  },
  addPortfolioItem: {
    ...write,
    method: 'POST',
    path: '/me/portfolio',
    summary: 'Add an uploaded photo at the end of the portfolio',
    input: v.object({ photoId: Id, ...PortfolioDetails.entries }),
    output: OwnPortfolioItem,
  },
  describePortfolioItem: {
    ...write,
    method: 'PUT',
    path: '/me/portfolio/:id',
    summary: 'Set a photo’s caption, skill and service',
    input: v.object({ id: Id, ...PortfolioDetails.entries }),
    output: OwnPortfolioItem,
  },
  movePortfolioItem: {
    ...write,
    method: 'POST',
    path: '/me/portfolio/:id/move',
    summary: 'Move a photo to a position, counted from 0',
    input: v.object({ id: Id, position: integer(0, MAX_PORTFOLIO_ITEMS - 1) }),
  },
  removePortfolioItem: {
    ...write,
    method: 'DELETE',
    path: '/me/portfolio/:id',
    summary: 'Delete a photo from the portfolio',
    input: ById,
  },
} as const satisfies EndpointTable;
