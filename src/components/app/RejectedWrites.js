import { useLocale } from '../../hooks/useLocale';
import { useAccountScope } from '../../hooks/useScope';
import { useQueuedWrites } from '../../hooks/useWriteQueue';
import { Banner } from '../common';

/** Lists the queued writes of `resource` that the server rejected, until each is dismissed. */
export function RejectedWrites({ resource }) {
  const { t, describeError, formatDayAndTime } = useLocale();
  const { writeQueue } = useAccountScope();

  function retryWrite({ id, type, payload }) {
    writeQueue.dismissRejection(id);
    writeQueue.enqueueWrite(type, payload);
  }

  return useQueuedWrites('rejected', resource).map((write) => {
    const { title, dueAt } = write.payload;
    return (
      <Banner
        key={write.id}
        tone="danger"
        icon="alert-circle-outline"
        title={[t('writes.rejected'), title, dueAt && formatDayAndTime(dueAt)]
          .filter(Boolean)
          .join(' · ')}
        message={describeError(write)}
        actions={[
          { label: t('common.retry'), onPress: () => retryWrite(write) },
          { label: t('writes.discard'), onPress: () => writeQueue.dismissRejection(write.id) },
        ]}
      />
    );
  });
}
