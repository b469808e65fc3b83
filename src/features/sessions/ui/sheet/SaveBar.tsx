import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FittedFigure } from '@/components/FittedFigure';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import type { Ledger } from '@/features/ledger/logic/schemas';
import { useMinute } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { NO_VALUE } from '@/text/numberFormat';
import { toneOfResult } from '@/theme/palettes';
import { useContentWidth } from '@/theme/theme';

import { previewSave } from '../../logic/preview';
import type { SheetTask } from '../../logic/sheetTask';

import type { SessionForm } from './form';

interface Props {
  form: SessionForm;
  task: SheetTask;
  ledger: Ledger;
  isBusy: boolean;
  onSave: () => void;
}

export function SaveBar({ form, task, ledger, isBusy, onSave }: Props): ReactNode {
  const formats = useFormats();
  const width = useContentWidth();
  const [isRunning, buyIn, cashOut, startAt, endAt] = useWatch({
    control: form.control,
    name: ['isRunning', 'buyIn', 'cashOut', 'startAt', 'endAt'],
  });
  const { resultMinor, warning } = previewSave(
    { isRunning, buyIn, cashOut, startAt, endAt },
    task,
    ledger,
    formats,
    useMinute(),
  );
  const result = resultMinor === null ? NO_VALUE : formats.money.result(resultMinor);

  return (
    <>
      {warning && <Notice {...warning} />}
      <View style={layout.wrap}>
        {!isRunning && (
          <View accessible role="group" aria-label={`Result, ${result}`} style={styles.half}>
            <Caption>Result</Caption>
            <FittedFigure variant="figure" tone={toneOfResult(resultMinor)} width={width}>
              {result}
            </FittedFigure>
          </View>
        )}
        <Button
          label={isRunning && task.kind === 'new' ? 'Start session' : 'Save'}
          isBusy={isBusy}
          onPress={onSave}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, minWidth: '45%' } });
