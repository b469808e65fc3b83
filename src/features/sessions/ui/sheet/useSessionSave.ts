import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Toast } from '@/components/toast';
import { saveRunningSession, saveSession } from '@/features/ledger/logic/sessionChanges';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { breaches, type Standing } from '@/features/limits/logic/evaluateLimits';
import type { Warning } from '@/features/limits/logic/wording';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { useWrite, type Write } from '@/hooks/useWrite';

import { previewSave } from '../../logic/preview';
import type { SessionSubmission } from '../../logic/sessionForm';
import type { SheetTask } from '../../logic/sheetTask';

import type { SessionForm } from './form';

interface SessionSave {
  write: Write;
  /** Validates, asks about any limit crossed, and stores. */
  submit: () => void;
  /** Set while the player is being asked. */
  question?: { breaches: Standing[]; onSave: () => void; onGoBack: () => void };
}

export function useSessionSave(
  form: SessionForm,
  task: SheetTask,
  onSaved: (toast: Toast) => void,
): SessionSave {
  const store = useLedgerStore();
  const formats = useFormats();
  const { haptics, now, newId } = useServices();
  const write = useWrite();
  // One id for as long as the sheet is open, so no repeat of Save can add a second session.
  const [id] = useState(() => task.record?.id ?? newId());
  const hasSaved = useRef(false);
  const [question, setQuestion] = useState<SessionSave['question']>();

  async function save(submission: SessionSubmission, warning?: Warning): Promise<void> {
    setQuestion(undefined);
    const entered = { ...submission, id, opened: task.record };
    const isStored = await write.attempt(() =>
      entered.isRunning
        ? store.apply(saveRunningSession, entered)
        : store.apply(saveSession, entered),
    );
    hasSaved.current ||= isStored;
    if (!isStored) return;
    haptics.saved();
    if (entered.isRunning)
      onSaved({ text: task.kind === 'new' ? 'Session started' : 'Session updated' });
    else
      onSaved({
        text: warning ? `Session saved. ${warning.text}.` : 'Session saved',
        tone: warning?.tone,
      });
  }

  async function checkLimitsAndSave(submission: SessionSubmission): Promise<void> {
    // A second tap would weigh the session against a ledger that already holds it.
    if (hasSaved.current) return;
    const { standings, warning } = previewSave(
      form.getValues(),
      task,
      store.current(),
      formats,
      now(),
    );
    const crossed = breaches(standings);
    if (crossed.length === 0) return save(submission, warning);
    Keyboard.dismiss();
    haptics.warned();
    setQuestion({
      breaches: crossed,
      onSave: () => void save(submission, warning),
      onGoBack: () => setQuestion(undefined),
    });
  }

  return { write, question, submit: () => void form.handleSubmit(checkLimitsAndSave)() };
}
