import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Pill } from '@/components/Pill';
import { useServices } from '@/hooks/useServices';
import { size } from '@/theme/metrics';
import { useContentWidth } from '@/theme/theme';
import { floorToMinute, toIso } from '@/time/instants';

import { fill, type SessionForm } from './form';

/** Switches the sheet between logging a finished session and starting one. */
export function PlayingNowPill({ form }: { form: SessionForm }): ReactNode {
  const { now } = useServices();
  const isRunning = useWatch({ control: form.control, name: 'isRunning' });
  const [finishedStart, setFinishedStart] = useState('');

  function toggle(): void {
    if (isRunning) return fill(form, { isRunning: false, startAt: finishedStart });
    const startAt = form.getValues('startAt');
    const isChosen = startAt !== form.formState.defaultValues?.startAt;
    setFinishedStart(startAt);
    fill(form, { isRunning: true, startAt: isChosen ? startAt : toIso(floorToMinute(now())) });
  }

  const hasRoomForIcon = useContentWidth() > size.narrowContent;
  return (
    <Pill
      label="Playing now"
      icon={hasRoomForIcon ? 'play' : undefined}
      isOn={isRunning}
      onPress={toggle}
    />
  );
}
