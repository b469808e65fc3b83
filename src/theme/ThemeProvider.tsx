import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { palettes, type Scheme } from './palettes';
import { SchemeContext } from './theme';

type Choice = Scheme | 'system';

// public/index.html reads this before any script loads, to paint the right background.
const LAUNCH_THEME_KEY = 'antebook/launch-theme';

function dressBrowser(choice: Choice, scheme: Scheme): void {
  const { style } = document.documentElement;
  style.backgroundColor = palettes[scheme].canvas;
  style.colorScheme = scheme;
  style.setProperty('--focus-ring', palettes[scheme].accent);
  try {
    if (choice === 'dark') localStorage.removeItem(LAUNCH_THEME_KEY);
    else localStorage.setItem(LAUNCH_THEME_KEY, choice);
  } catch {
    // Full storage costs only a dark first frame.
  }
}

function dressPhone(choice: Choice, scheme: Scheme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(palettes[scheme].canvas);
}

/** Also themes what the app does not draw: the status bar, keyboards and system pickers. */
export function ThemeProvider({
  choice,
  children,
}: {
  choice: Choice;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? systemScheme : choice;

  useEffect(
    () => (Platform.OS === 'web' ? dressBrowser : dressPhone)(choice, scheme),
    [choice, scheme],
  );

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[scheme].canvas }}>{children}</View>
    </SchemeContext>
  );
}
