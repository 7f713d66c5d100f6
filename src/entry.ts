import 'expo-router/entry';

import { launchEarly } from '@/features/shell/launch';
import { loadSharedChunkOnDemand } from '@/platform/sharedChunk';

loadSharedChunkOnDemand();
launchEarly();
