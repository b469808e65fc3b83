import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';

import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { HeroFigure } from '@/components/HeroFigure';
import { PageScroll, StackPage } from '@/components/Page';
import { Panel, RowPanel, Section } from '@/components/Panel';
import { Aside, Text } from '@/components/Text';
import { useToast } from '@/components/toast';
import {
  CATEGORY_NAMES,
  gameTitle,
  POKER_TYPE_NAMES,
  VENUE_NAMES,
} from '@/features/ledger/logic/games';
import { NO_LOCATION } from '@/features/ledger/logic/locations';
import type { Session } from '@/features/ledger/logic/sessionSchemas';
import { playOf } from '@/features/ledger/logic/timeline';
import { hourlyRateOf, roiOf, totalsOf } from '@/features/ledger/logic/totals';
import { useLedger, useLocationName } from '@/features/ledger/state/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { dotted } from '@/text/dotted';
import { toneOfResult } from '@/theme/palettes';
import { formatDuration } from '@/time/duration';

import { describeFinish } from '../logic/describe';
import { useOpenSessionSheet } from '../state/sessionSheet';

import { RemoveSessionButton } from './RemoveSessionButton';

function SessionFacts({ session }: { session: Session }): ReactNode {
  const { money, numbers, dates } = useFormats();
  const location = useLocationName(session.locationId);
  const play = playOf(session);
  const totals = totalsOf([play]);
  const finish = describeFinish(session, numbers);
  const moment = (instantMs: number): string =>
    dotted(dates.as('weekdayDate', instantMs), dates.as('time', instantMs));
  return (
    <>
      <Panel>
        <Text variant="heading">{gameTitle(session)}</Text>
        <HeroFigure
          label="Result"
          value={money.result(play.resultMinor)}
          tone={toneOfResult(play.resultMinor)}
        />
        <Aside>
          {dotted(
            CATEGORY_NAMES[session.category],
            session.pokerType && POKER_TYPE_NAMES[session.pokerType],
            VENUE_NAMES[session.venueMode],
          )}
        </Aside>
      </Panel>
      <RowPanel>
        <FactRow label="Buy-in" value={money.amount(session.buyInMinor)} />
        <FactRow label="Cash-out" value={money.amount(session.cashOutMinor)} />
        <FactRow label="Hourly rate" value={money.hourly(hourlyRateOf(totals))} />
        <FactRow label="ROI" value={numbers.percent(roiOf(totals))} />
        {session.stakes !== null && <FactRow label="Stakes" value={session.stakes} />}
        {finish !== undefined && <FactRow label="Finish" value={finish} />}
      </RowPanel>
      <RowPanel>
        <FactRow label="Started" value={moment(play.startMs)} />
        <FactRow label="Ended" value={moment(play.endMs)} />
        <FactRow label="Duration" value={formatDuration(play.durationMs)} />
        <FactRow label="Location" value={location ?? NO_LOCATION} />
      </RowPanel>
      {session.notes !== '' && (
        <Section title="Notes">
          <Panel>
            <Text selectable style={{ writingDirection: 'auto' }}>
              {session.notes}
            </Text>
          </Panel>
        </Section>
      )}
    </>
  );
}

export function SessionScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const openSheet = useOpenSessionSheet();
  const showToast = useToast();
  const session = useLedger((ledger) => ledger.sessions).find(({ id }) => id === route.params.id);

  // It may be deleted here, in the sheet or in another browser tab.
  const isGone = session === undefined;
  useLayoutEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  return (
    <StackPage title="Session">
      {session && (
        <PageScroll>
          <SessionFacts session={session} />
          <Button label="Edit" onPress={() => openSheet({ kind: 'edit', record: session })} />
          <RemoveSessionButton record={session} onRemoved={showToast} />
        </PageScroll>
      )}
    </StackPage>
  );
}
