import { useTranslation } from 'react-i18next';
import { useFeed } from '../../hooks/useFeed';
import { formatBerlinTime } from '../../trackInfo/berlinTime';
import { getTrackStatus } from '../../trackInfo/status';

/** Returns the TrackStatus at `nowMs`, with its translated `headline`. */
export function useTrackStatus(nowMs) {
  const { t, i18n } = useTranslation();
  const feed = useFeed('timetable');
  const status = getTrackStatus(feed, nowMs, i18n.language);
  const isFirstLoad = feed.data === null && feed.errorCode === null;
  const headline = t(
    `trackInfo.status.${isFirstLoad ? 'loading' : status.state}`,
    { time: status.closesAt && formatBerlinTime(status.closesAt) },
  );
  return { ...status, headline };
}
