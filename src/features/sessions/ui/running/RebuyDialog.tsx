import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { Confirm } from '@/components/Confirm';
import { AmountField } from '@/components/form/TextField';
import { useCheckedForm } from '@/components/form/useCheckedForm';
import { Notice } from '@/components/Notice';
import { Aside } from '@/components/Text';
import { useToast } from '@/components/toast';
import { rebuy } from '@/features/ledger/logic/sessionChanges';
import type { RunningSession } from '@/features/ledger/logic/sessionSchemas';
import { useLedgerStore, useWholeLedger } from '@/features/ledger/state/useLedger';
import { evaluateBust } from '@/features/limits/logic/evaluateLimits';
import { riskWarning } from '@/features/limits/logic/wording';
import { useMinute } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';

import { rebuyFormSchema } from '../../logic/rebuyForm';

export function RebuyDialog({
  running,
  onClosed,
}: {
  running: RunningSession;
  onClosed: () => void;
}): ReactNode {
  const store = useLedgerStore();
  const formats = useFormats();
  const { money } = formats;
  const { haptics } = useServices();
  const showToast = useToast();
  const form = useCheckedForm(
    () => ({ amount: money.editable(running.firstBuyInMinor ?? running.buyInMinor) }),
    () => rebuyFormSchema(running.buyInMinor, money),
  );

  const typed = money.parse(useWatch({ control: form.control, name: 'amount' }));
  const buyInMinor = running.buyInMinor + (typeof typed === 'number' ? typed : 0);
  const risk = riskWarning(
    evaluateBust(useWholeLedger(), useMinute(), { ...running, buyInMinor }),
    formats,
  );

  const isRisky = risk !== undefined;
  useEffect(() => {
    if (isRisky) haptics.warned();
  }, [isRisky, haptics]);

  const confirm = form.handleSubmit(async ({ amountMinor }) => {
    await store.apply(rebuy, amountMinor);
    haptics.saved();
    onClosed();
    showToast({ text: 'Rebuy added' });
  });

  return (
    <Confirm
      title={risk ? 'This puts a limit at risk' : 'Rebuy'}
      alertTone={risk?.tone}
      confirmLabel={risk ? 'Rebuy anyway' : 'Add rebuy'}
      dismissLabel={risk ? 'Go back' : 'Cancel'}
      onConfirm={confirm}
      onDismiss={onClosed}
    >
      <AmountField form={form} name="amount" label="Rebuy amount" />
      <Aside>{`You will be in for ${money.amount(buyInMinor)}.`}</Aside>
      {risk && <Notice {...risk} />}
    </Confirm>
  );
}
