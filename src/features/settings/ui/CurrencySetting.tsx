import { type ReactNode, useMemo, useState } from 'react';

import { Confirm } from '@/components/Confirm';
import { CurrencySheet } from '@/components/CurrencySheet';
import { MenuRow } from '@/components/MenuRow';
import { bankrollOf } from '@/features/ledger/logic/bankroll';
import { changeCurrency } from '@/features/ledger/logic/changeCurrency';
import { useLedger, useLedgerStore, useWholeLedger } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { Currency } from '@/money/currencies';
import { createMoneyFormat } from '@/money/moneyFormat';

function ConfirmCurrency({
  currency,
  onClosed,
}: {
  currency: Currency;
  onClosed: () => void;
}): ReactNode {
  const store = useLedgerStore();
  const ledger = useWholeLedger();
  const changed = useMemo(() => changeCurrency(ledger, currency), [ledger, currency]);
  const before = useFormats().money.amount(bankrollOf(ledger).balanceMinor);
  const after = createMoneyFormat(
    useServices().locale.tag,
    currency.code,
    changed.settings.currencyDigits,
  ).amount(bankrollOf(changed).balanceMinor);
  return (
    <Confirm
      title={`Change to ${currency.code}?`}
      message={`Nothing is converted. Every amount keeps its face value, so your balance of ${before} becomes ${after}.`}
      confirmLabel="Change"
      onConfirm={() => store.apply(changeCurrency, currency).then(onClosed)}
      onDismiss={onClosed}
    />
  );
}

export function CurrencySetting(): ReactNode {
  const code = useLedger(({ settings }) => settings.currency);
  const [step, setStep] = useState<'picking' | Currency>();
  return (
    <>
      <MenuRow
        icon="cash-outline"
        label="Currency"
        value={code}
        onPress={() => setStep('picking')}
      />
      {step === 'picking' && (
        <CurrencySheet
          currentCode={code}
          onClosed={(picked) => setStep(picked?.code === code ? undefined : picked)}
        />
      )}
      {typeof step === 'object' && (
        <ConfirmCurrency currency={step} onClosed={() => setStep(undefined)} />
      )}
    </>
  );
}
