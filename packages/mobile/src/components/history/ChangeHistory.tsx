// Who changed a record and when, latest first.
import { describeHistoryEntry } from '../../helpers/historyText';
import { joinDetails } from '../../helpers/text';
import { type HistorySubject, useHistory } from '../../hooks/useHistory';
import { t } from '../../strings';
import { useDateTimeFormatter } from '../booking/useDateTimeFormatter';
import { AppText, Button, Card, CardSkeleton, Column, Notice, SectionTitle, Stepper } from '../ui';

interface ChangeHistoryProps {
  subject: HistorySubject;
  recordId: number | string;
}

export function ChangeHistory(props: ChangeHistoryProps) {
  return (
    <Column gap="lg">
      <SectionTitle title={t('lines.history.title')} />
      <HistoryEntries {...props} />
    </Column>
  );
}

function HistoryEntries({ subject, recordId }: ChangeHistoryProps) {
  const formatDateTime = useDateTimeFormatter();
  const history = useHistory(subject, recordId);
  const entries = history.data?.pages.flatMap(page => page.results);
  if (!entries) {
    return history.isError ? (
      <Notice
        tone="neutral"
        message={t('lines.history.failed')}
        actionLabel={t('common.retry')}
        onAction={() => void history.refetch()}
      />
    ) : (
      <CardSkeleton height={72} />
    );
  }
  const steps = entries.map(entry => ({
    title: describeHistoryEntry(entry),
    detail: joinDetails(entry.staffName, formatDateTime(entry.changedAt)),
    state: 'done' as const,
  }));
  return (
    <Card>
      {steps.length > 0 ? (
        <Stepper steps={steps} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('lines.history.empty')}
        </AppText>
      )}
      {history.hasNextPage && (
        <Button
          label={t('lines.history.more')}
          variant="secondary"
          size="small"
          onPress={() => history.fetchNextPage()}
        />
      )}
    </Card>
  );
}
