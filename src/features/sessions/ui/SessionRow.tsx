import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { RecordRow } from '@/components/RecordRow';
import { gameTitle, VENUE_NAMES } from '@/features/ledger/logic/games';
import type { Session } from '@/features/ledger/logic/sessionSchemas';
import type { Play } from '@/features/ledger/logic/timeline';
import { useLocationName } from '@/features/ledger/state/useLedger';
import { useToday } from '@/hooks/clock';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { toneOfResult } from '@/theme/palettes';
import { formatDuration } from '@/time/duration';

import { describeFinish } from '../logic/describe';

const ICONS: Record<NonNullable<Session['pokerType'] | Session['casinoGame']>, IconName> = {
  cash: 'cash-outline',
  tournament: 'trophy-outline',
  blackjack: 'copy-outline',
  slots: 'apps-outline',
  roulette: 'disc-outline',
  baccarat: 'diamond-outline',
  craps: 'dice-outline',
  other: 'dice-outline',
};

export const SessionRow = memo(function SessionRow({ play }: { play: Play }): ReactNode {
  const navigation = useNavigation();
  const { money, numbers, dates } = useFormats();
  const { session } = play;
  const location = useLocationName(session.locationId);
  const when = dates.span(play.startMs, play.endMs, useToday());
  return (
    <RecordRow
      icon={ICONS[session.pokerType ?? session.casinoGame ?? 'other']}
      // A tournament is known by its buy-in, as a cash game is by its stakes.
      title={
        session.tournamentFormat
          ? `${money.brief(play.buyInMinor)} ${gameTitle(session)}`
          : gameTitle(session)
      }
      detail={dotted(
        when,

        location ?? VENUE_NAMES[session.venueMode],
      )}
      amount={money.result(play.resultMinor)}
      amountTone={toneOfResult(play.resultMinor)}
      underAmount={describeFinish(session, numbers) ?? formatDuration(play.durationMs)}
      onPress={() => navigation.navigate('Session', { id: session.id })}
    />
  );
});
