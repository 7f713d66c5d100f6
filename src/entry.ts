import 'expo-router/entry';

import { loadSharedChunkOnDemand } from '@/platform/sharedChunk';

loadSharedChunkOnDemand();
