import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { CurrencySheet } from '@/components/CurrencySheet';
import { FormPage } from '@/components/form/FormPage';
import { PickerBox } from '@/components/form/PickerBox';
import { AmountField } from '@/components/form/TextField';
import { useCheckedForm } from '@/components/form/useCheckedForm';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { SafePage } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Aside, Caption, Text } from '@/components/Text';
import { BackupImport } from '@/features/backup/ui/BackupImport';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { FormatsProvider, useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { readAmount } from '@/money/amountText';
import { type Currency, describeCurrency, localCurrency } from '@/money/currencies';
import { size, space } from '@/theme/metrics';

import mark from '../../../../assets/mark.png';

function Welcome(): ReactNode {
  return (
    <View style={styles.welcome}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <Text role="heading" variant="hero" maxFontSizeMultiplier={1}>
        Antebook
      </Text>
      <Text tone="soft" align="center">
        See what you really win or lose, and keep to the limits you set.
      </Text>
    </View>
  );
}

function OpeningForm({
  currency,
  onPickCurrency,
}: {
  currency: Currency;
  onPickCurrency: () => void;
}): ReactNode {
  const store = useLedgerStore();
  const { weekStartsOn } = useServices().locale;
  const { money } = useFormats();
  const write = useWrite();
  const form = useCheckedForm(
    () => ({ starting: '' }),
    () =>
      z.custom<{ starting: string }>().transform(({ starting }, context) => ({
        startingMinor: readAmount(starting, 'starting', money, context),
      })),
  );
  const submit = (): void =>
    void form.handleSubmit(({ startingMinor }) =>
      write.attempt(() => store.open({ currency, startingMinor, weekStartsOn })),
    )();

  return (
    <FormPage
      write={write}
      onSubmit={submit}
      footer={<Button label="Get started" isBusy={write.isBusy} onPress={submit} />}
    >
      <Welcome />
      <Panel style={layout.stack}>
        <View style={layout.tightStack}>
          <Caption aria-hidden>Currency</Caption>
          <PickerBox
            label="Currency"
            text={describeCurrency(currency)}
            hasChevron
            onPress={onPickCurrency}
          />
        </View>
        <AmountField form={form} name="starting" label="Starting bankroll" />
        <Aside>
          The money you have set aside for play. It can be 0, and you can change it later.
        </Aside>
      </Panel>
      <BackupImport trigger={(action) => <Button look="plain" {...action} />} />
      <View style={[layout.row, styles.promise]}>
        <Icon name="lock-closed-outline" scale="smallIcon" />
        <Aside>No account. Your data stays on this device.</Aside>
      </View>
    </FormPage>
  );
}

export function OnboardingScreen(): ReactNode {
  const { locale } = useServices();
  const [currency, setCurrency] = useState(() => localCurrency(locale));
  const [isPicking, setIsPicking] = useState(false);
  return (
    <SafePage>
      <FormatsProvider currency={currency.code} digits={currency.digits}>
        <OpeningForm currency={currency} onPickCurrency={() => setIsPicking(true)} />
      </FormatsProvider>
      {isPicking && (
        <CurrencySheet
          currentCode={currency.code}
          onClosed={(picked = currency) => {
            setCurrency(picked);
            setIsPicking(false);
          }}
        />
      )}
    </SafePage>
  );
}

const styles = StyleSheet.create({
  welcome: {
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xxl,
    paddingBottom: space.lg,
    paddingHorizontal: space.edge,
  },
  mark: { width: size.mark, height: size.mark },
  promise: { justifyContent: 'center' },
});
