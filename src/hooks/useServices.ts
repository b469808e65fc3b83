import type { Services } from '@/platform/services';

import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
