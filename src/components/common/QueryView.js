import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Calls `children` with the data of `queries` once each has some, cached or fresh. Until then it
 * shows the loading, offline or error state; `inlineTitle` makes the last two a compact banner.
 */
export function QueryView({ queries, skeleton, inlineTitle, children }) {
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();
  const emptyQueries = queries.filter(({ data }) => data === undefined);
  if (emptyQueries.length === 0) return children(...queries.map(({ data }) => data));

  const error = emptyQueries.find((query) => query.error)?.error;
  if (isOnline && !error) return <Skeleton {...skeleton} />;

  const retryAction = {
    label: t('common.retry'),
    onPress: () => emptyQueries.forEach(({ refetch }) => refetch()),
  };
  const { action, ...state } = isOnline
    ? {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: t('state.errorTitle'),
        message: describeError(error),
        action: retryAction,
      }
    : {
        icon: 'cloud-offline-outline',
        tone: 'muted',
        title: t('state.offline'),
        message: t('state.offlineMessage'),
      };
  if (inlineTitle) return <Banner {...state} title={inlineTitle} actions={action && [action]} />;
  return <EmptyState {...state} action={action} />;
}

/** Marks cached content while the device is offline or the server cannot refresh it. */
export function LastUpdated({ queries }) {
  const { t, formatDayAndTime } = useLocale();
  const isOnline = useIsOnline();
  const cachedQueries = queries.filter(
    ({ data, error }) => data !== undefined && (error || !isOnline),
  );
  if (cachedQueries.length === 0) return null;

  const time = formatDayAndTime(
    Math.min(...cachedQueries.map(({ dataUpdatedAt }) => dataUpdatedAt)),
  );
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="warning"
      message={t('state.lastUpdated', { time })}
    />
  );
}
