export { WhatIfScreen as default } from '@/features/draft/WhatIfScreen';
