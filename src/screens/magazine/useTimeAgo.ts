import { formatDistance } from 'date-fns/formatDistance';
import { min } from 'date-fns/min';
import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../time/clock';
import { useApp } from '../appContext';
import { useIsWatched } from '../useIsWatched';

const REFRESH_MS = 30 * SECOND_MS;

/** Such as "5 minutes ago", kept current while the screen is in view. */
export function useTimeAgo(time: string): string {
  const { clock, text } = useApp();
  const isWatched = useIsWatched();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    if (!isWatched) return;
    return clock.setTimer(Math.max(0, now + REFRESH_MS - clock.now()), () => setNow(clock.now()));
  }, [clock, isWatched, now]);

  // A story newer than `now` must not read "in a minute".
  return formatDistance(min([time, now]), now, { addSuffix: true, locale: text.dateLocale });
}
