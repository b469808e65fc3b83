import { requiredContext } from '@/hooks/requiredContext';

import type { SheetTask } from '../logic/sheetTask';

export const [SessionSheetContext, useOpenSessionSheet] =
  requiredContext<(task: SheetTask) => void>('Session sheet');
