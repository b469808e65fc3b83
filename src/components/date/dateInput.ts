export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  /** Null while the field is empty. */
  valueMs: number | null;
  /** Where a picker opens. */
  shownMs: number;
  text: string;
  isInvalid: boolean;
  errorId: string;
  onChange: (instantMs: number | null) => void;
}
