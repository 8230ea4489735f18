// The empty, error and offline states, and the wrapper that selects one for a query.

import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseApiError } from '../../services/apiError';
import { t } from '../../strings';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Layout';
import { ListSkeleton } from './Skeleton';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  actionLabel?: string;
  actionIcon?: IconComponent;
  onAction?: () => unknown;
}

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <Illustration name={illustration} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {!!actionLabel && onAction && (
        <View style={styles.action}>
          <Button label={actionLabel} icon={actionIcon} onPress={onAction} />
        </View>
      )}
    </Column>
  );
}

const RETRY_ACTION = { actionLabel: t('common.retry'), actionIcon: RotateCw };

interface ErrorStateProps {
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  message = t('common.states.errorMessage'),
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      {...RETRY_ACTION}
      illustration="error"
      title={t('common.states.errorTitle')}
      message={message}
      onAction={onRetry}
    />
  );
}

function OfflineState({ onRetry }: { onRetry: () => unknown }) {
  return (
    <EmptyState
      {...RETRY_ACTION}
      illustration="offline"
      title={t('common.states.offlineTitle')}
      message={t('common.states.offlineMessage')}
      onAction={onRetry}
    />
  );
}

export interface QueryLike<Data> extends Pick<UseQueryResult, 'isError'> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data whenever there is any, so that cached data outlives a failed refetch. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.isError) {
    return skeleton;
  }
  return parseApiError(query.error).code === 'no_connection' ? (
    <OfflineState onRetry={query.refetch} />
  ) : (
    <ErrorState onRetry={query.refetch} />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.xl },
  text: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: spacing.xs },
});
