import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Pill } from '@/components/Pill';

interface Props {
  title: string;
  chosenNames: string[];
  children: ReactNode;
}

/** A pill that shows what is chosen, and opens the choices. */
export function FilterMenu({ title, chosenNames, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const [first = title, ...more] = chosenNames;
  return (
    <>
      <Pill
        opensMenu
        label={more.length > 0 ? `${first} +${more.length}` : first}
        aria-label={[title, ...chosenNames].join(', ')}
        isOn={chosenNames.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          closesOnTapOutside
          onDismiss={close}
          actions={<Button label="Done" onPress={close} />}
        >
          {children}
        </Dialog>
      )}
    </>
  );
}
