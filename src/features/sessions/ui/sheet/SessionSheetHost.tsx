import { type ReactNode, useCallback, useState } from 'react';

import { SessionSheet } from './SessionSheet';
import { SheetRehearsal } from './SheetRehearsal';
import type { SheetTask } from '../../logic/sheetTask';
import { SessionSheetContext } from '../../state/sessionSheet';

export function SessionSheetHost({ children }: { children: ReactNode }): ReactNode {
  const [task, setTask] = useState<SheetTask>();
  const open = useCallback((next: SheetTask) => setTask((current) => current ?? next), []);
  return (
    <SessionSheetContext value={open}>
      {children}
      <SheetRehearsal />
      {task && <SessionSheet task={task} onClosed={() => setTask(undefined)} />}
    </SessionSheetContext>
  );
}
