import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { MenuRow } from '@/components/MenuRow';
import { WriteFailure } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { setPreferences } from '@/features/ledger/logic/changes';
import { useLedger, useLedgerStore } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useWrite } from '@/hooks/useWrite';
import { WEEKDAYS } from '@/time/periods';

const LABEL = 'Week starts on';

export function WeekStartSetting(): ReactNode {
  const store = useLedgerStore();
  const current = useLedger(({ settings }) => settings.weekStartsOn);
  const { dates } = useFormats();
  const write = useWrite();
  const [isOpen, setIsOpen] = useState(false);

  function close(): void {
    write.reset();
    setIsOpen(false);
  }

  return (
    <>
      <MenuRow
        icon="calendar-outline"
        label={LABEL}
        value={dates.weekdayName(current)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={LABEL}
          closesOnTapOutside
          onDismiss={close}
          actions={
            <>
              <WriteFailure write={write} />
              <Button look="plain" label="Cancel" onPress={close} />
            </>
          }
        >
          <View role="radiogroup" aria-label={LABEL}>
            {WEEKDAYS.map((weekStartsOn) => (
              <OptionRow
                key={weekStartsOn}
                label={dates.weekdayName(weekStartsOn)}
                isChosen={weekStartsOn === current}
                onPress={() =>
                  write.attempt(() => store.apply(setPreferences, { weekStartsOn }).then(close))
                }
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
