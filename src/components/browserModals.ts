import { Platform, type View } from 'react-native';

// What neither the sheet's library nor react-native-web has a prop for. Phones need none of it.

const MODAL = '[aria-modal]';

function modalAround(content: View | null): Element | null | undefined {
  return Platform.OS === 'web' ? (content as Element | null)?.closest(MODAL) : null;
}

export function nameModal(content: View | null, name: string): void {
  modalAround(content)?.setAttribute('aria-label', name);
}

/** Hides the sheet under a dialog from screen readers. Returns the function that undoes it. */
export function hideCoveredModals(content: View | null): () => void {
  const own = modalAround(content);
  const covered = own ? [...document.querySelectorAll(MODAL)].filter((modal) => modal !== own) : [];
  covered.forEach((modal) => modal.setAttribute('aria-hidden', 'true'));
  return () => covered.forEach((modal) => modal.removeAttribute('aria-hidden'));
}
