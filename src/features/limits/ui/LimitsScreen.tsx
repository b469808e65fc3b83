import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ConfirmDiscard } from '@/components/Confirm';
import type { Form } from '@/components/form/Field';
import { FormPage } from '@/components/form/FormPage';
import { hasChanges } from '@/components/form/hasChanges';
import { SwitchRow } from '@/components/form/SwitchRow';
import { AmountField, TextField } from '@/components/form/TextField';
import { useCheckedForm } from '@/components/form/useCheckedForm';
import { layout } from '@/components/layout';
import { StackPage } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Aside } from '@/components/Text';
import { useToast } from '@/components/toast';
import { setLimits } from '@/features/ledger/logic/changes';
import { LIMIT_KINDS, type LimitKind } from '@/features/ledger/logic/schemas';
import { useLedgerStore } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';
import { useWrite } from '@/hooks/useWrite';

import { limitsFormSchema, type LimitsValues, limitsValuesOf } from '../logic/limitsForm';
import { LIMIT_NAMES } from '../logic/wording';

const DETAILS: Record<LimitKind, string> = {
  daily: 'Net loss from midnight to midnight',
  weekly: 'Net loss since the start of the week',
  monthly: 'Net loss since the 1st of the month',
  sessionLength: 'The longest you play at a time',
  stopLoss: 'The lowest your balance should go',
};

const HOURS = { sign: 'h', leads: false };

function LimitEditor({ form, kind }: { form: Form<LimitsValues>; kind: LimitKind }): ReactNode {
  const { value: isOn, onChange } = useController({
    control: form.control,
    name: `${kind}On`,
  }).field;
  const field = { form, name: kind, label: LIMIT_NAMES[kind] };
  useEffect(() => {
    if (isOn && form.getValues(kind) === '') form.setFocus(kind);
  }, [isOn, form, kind]);
  return (
    <Panel style={layout.closeStack}>
      <SwitchRow label={LIMIT_NAMES[kind]} detail={DETAILS[kind]} isOn={isOn} onChange={onChange} />
      {isOn && kind === 'sessionLength' && (
        <TextField {...field} caption="Hours" keyboardType="decimal-pad" unit={HOURS} />
      )}
      {isOn && kind !== 'sessionLength' && <AmountField {...field} caption="Amount" />}
    </Panel>
  );
}

export function LimitsScreen(): ReactNode {
  const navigation = useNavigation();
  const store = useLedgerStore();
  const [opened] = useState(() => store.current().limits);
  const formats = useFormats();
  const showToast = useToast();
  const write = useWrite();
  const form = useCheckedForm(
    () => limitsValuesOf(opened, formats),
    () => limitsFormSchema(opened, formats.money),
  );
  const [heldExit, setHeldExit] = useState<NavigationAction>();

  const isSaved = useRef(false);

  useUnloadGuard(() => hasChanges(form));
  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else setHeldExit(action);
  });

  async function save(): Promise<void> {
    await form.handleSubmit(async (edited) => {
      if (!(await write.attempt(() => store.apply(setLimits, { edited, opened })))) return;
      isSaved.current = true;
      showToast({ text: 'Limits saved' });
      if (navigation.isFocused()) navigation.goBack();
    })();
  }

  return (
    <StackPage title="Limits">
      <FormPage
        write={write}
        onSubmit={save}
        footer={<Button label="Save" isBusy={write.isBusy} onPress={save} />}
      >
        <Aside>
          Antebook warns you as you near a limit and when you pass it. It never stops you from
          saving a session.
        </Aside>
        {LIMIT_KINDS.map((kind) => (
          <LimitEditor key={kind} form={form} kind={kind} />
        ))}
      </FormPage>
      {heldExit && (
        <ConfirmDiscard
          onDismiss={() => setHeldExit(undefined)}
          onConfirm={() => {
            setHeldExit(undefined);
            navigation.dispatch(heldExit);
          }}
        />
      )}
    </StackPage>
  );
}
