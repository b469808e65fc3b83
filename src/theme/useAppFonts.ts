import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { useFonts } from 'expo-font';

import { family } from './type';

const FONT_FILES = {
  [family.serif]: DMSerifDisplay_400Regular,
  [family.heading]: Sora_600SemiBold,
  [family.body]: Inter_400Regular,
  [family.strong]: Inter_600SemiBold,
  ...Ionicons.font,
};

/** True once the fonts have loaded or failed to: system fonts are better than no ledger. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
