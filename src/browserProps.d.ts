import type { KeyboardEvent, MouseEvent } from 'react';

// Props that react-native-web passes on to the page, and phones ignore.
declare module 'react-native' {
  interface ViewProps {
    'aria-describedby'?: string;
    'aria-invalid'?: boolean;
    'aria-pressed'?: boolean;
    onKeyDown?: (event: KeyboardEvent) => void;
    onMouseDown?: (event: MouseEvent) => void;
  }
}
