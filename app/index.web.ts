// First, so that its downloads run while the rest starts.
import '@/platform/preloads.web';
import 'expo-router/entry';
// Where visitors arrive. Imported here, these routes need no further request.
import '@/app/_layout';
import '@/app/(tabs)/_layout';
import '@/app/(tabs)/index';
import '@/app/stylists/[id]/index';

import { loadSharedChunkOnDemand } from '@/platform/shared-chunk.web';

loadSharedChunkOnDemand();
