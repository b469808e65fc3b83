import type { ReactNode } from 'react';

import { Blank } from '@/components/Blank';

export function NoSessions(): ReactNode {
  return <Blank icon="book-outline" message="No sessions yet. Tap + to log your first one." />;
}
