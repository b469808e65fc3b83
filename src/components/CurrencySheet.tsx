import { type ReactNode, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { currencies, type Currency, describeCurrency } from '@/money/currencies';
import { containing } from '@/text/names';
import { space } from '@/theme/metrics';

import { Blank } from './Blank';
import { SubmitContext } from './form/submit';
import { TextField } from './form/TextField';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetHandle } from './Sheet';

interface Props {
  currentCode: string;
  /** Called once the sheet has gone, so that a dialog may follow. */
  onClosed: (picked?: Currency) => void;
}

export function CurrencySheet({ currentCode, onClosed }: Props): ReactNode {
  const sheet = useRef<SheetHandle>(null);
  const picked = useRef<Currency>(undefined);
  const form = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control: form.control, name: 'query' });

  const leadingCode = query.trim().toUpperCase() || currentCode;
  const matches = containing(query);
  const shown = currencies
    .filter((currency) => matches(describeCurrency(currency)) || currency.countries.some(matches))
    .sort((a, b) => Number(b.code === leadingCode) - Number(a.code === leadingCode));

  function pick(currency?: Currency): void {
    picked.current = currency;
    if (currency) sheet.current?.close();
  }

  return (
    <Sheet
      ref={sheet}
      isTall
      title="Currency"
      onReady={() => form.setFocus('query')}
      onClosed={() => onClosed(picked.current)}
    >
      <SubmitContext value={() => pick(shown[0])}>
        <TextField
          form={form}
          name="query"
          label="Search"
          placeholder="Code, name or country"
          style={styles.margins}
        />
      </SubmitContext>
      <FlatList
        data={shown}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
        ListEmptyComponent={
          <Blank icon="search-outline" message="No currency matches. Try its three-letter code." />
        }
        renderItem={({ item }) => (
          <OptionRow
            label={describeCurrency(item)}
            isChosen={item.code === currentCode}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.edge, paddingBottom: space.sm },
});
