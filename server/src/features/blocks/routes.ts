import { blocksEndpoints as endpoints } from '@tresse/contract/blocks/endpoints';

import { route, type Route } from '../../platform/http/route';
import { blockUser, unblockUser } from './block';
import { listBlocks } from './queries';

export const blocksRoutes: Route[] = [
  route(endpoints.listBlocks, listBlocks),
  route(endpoints.blockUser, blockUser),
  route(endpoints.unblockUser, unblockUser),
];
