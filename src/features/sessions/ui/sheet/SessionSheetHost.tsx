import { type ReactNode, useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import ActionSheet from 'react-native-actions-sheet';

import { useAfterPaint } from '@/hooks/useAfterPaint';

import { SessionSheet } from './SessionSheet';
import type { SheetTask } from '../../logic/sheetTask';
import { SessionSheetContext } from '../../state/sessionSheet';

function SheetLibraries(): ReactNode {
  useForm();
  return <ActionSheet keyboardHandlerEnabled={false} drawUnderStatusBar={false} />;
}

/** Draws nothing. It loads the sheet's libraries once the first screen is up, ahead of the first tap. */
function WarmUp(): ReactNode {
  return useAfterPaint(true) && <SheetLibraries />;
}

const WARM_UP = <WarmUp />;

export function SessionSheetHost({ children }: { children: ReactNode }): ReactNode {
  const [task, setTask] = useState<SheetTask>();
  const open = useCallback((next: SheetTask) => setTask((current) => current ?? next), []);
  return (
    <SessionSheetContext value={open}>
      {children}
      {WARM_UP}
      {task && <SessionSheet task={task} onClosed={() => setTask(undefined)} />}
    </SessionSheetContext>
  );
}
