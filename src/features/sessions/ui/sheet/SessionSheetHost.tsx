import { type ReactNode, useCallback, useState } from 'react';

import type { SheetTask } from '../../logic/sheetTask';
import { SessionSheetContext } from '../../state/sessionSheet';

import { SessionSheet } from './SessionSheet';
import { SheetRehearsal } from './SheetRehearsal';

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
