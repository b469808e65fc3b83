import { type ReactNode, useMemo } from 'react';

import { createFormats, type Formats } from '@/text/formats';

import { requiredContext } from './requiredContext';
import { useServices } from './useServices';

const [FormatsContext, useFormats] = requiredContext<Formats>('Formats');
export { useFormats };

interface Props {
  currency: string;
  digits: number;
  children: ReactNode;
}

/** Builds the formatters once, since each is a costly native object on a phone. */
export function FormatsProvider({ currency, digits, children }: Props): ReactNode {
  const { tag } = useServices().locale;
  const formats = useMemo(() => createFormats(tag, currency, digits), [tag, currency, digits]);
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}
