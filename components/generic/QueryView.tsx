import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {getViolation} from '../../models/ruleError';
import {useLocalization} from '../../state/contexts';
import {useColors} from '../../stylesheets/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

export function LoadingState() {
  const {t} = useLocalization();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().primary}
      style={styles.loading}
    />
  );
}

function QueryStatus({query}: {query: UseQueryResult}) {
  const {t} = useLocalization();
  if (!query.isError) {
    return <LoadingState />;
  }
  if (getViolation(query.error)?.code === 'notFound') {
    return (
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title={t('error.notFound')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('error.loadFailedTitle')}
      message={t('error.loadFailedMessage')}>
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

interface QueryViewProps<T> {
  query: UseQueryResult<T>;
  /**
   * Set when the content holds a form, so that a failed refetch does not
   * unmount it and lose its values.
   */
  hasForm?: boolean;
  children(data: T): ReactNode;
}

function useVisibleData<T>({query, hasForm}: QueryViewProps<T>): T | undefined {
  const isFocused = useIsFocused();
  if (hasForm) {
    // A form reads its record on mount, so another record needs a remount.
    return query.isPlaceholderData ? undefined : query.data;
  }
  // A screen that is closing keeps its content, even if its record is deleted.
  return query.isError && isFocused ? undefined : query.data;
}

/** Renders the loading and error states of `query`, or else its data. */
export function QueryView<T>(props: QueryViewProps<T>) {
  const data = useVisibleData(props);
  return data === undefined ? (
    <QueryStatus query={props.query} />
  ) : (
    props.children(data)
  );
}

/** Like `QueryView`, for `children` that render their own `Screen`. */
export function QueryScreen<T>(props: QueryViewProps<T> & {title: string}) {
  const data = useVisibleData(props);
  return data === undefined ? (
    <Screen title={props.title}>
      <QueryStatus query={props.query} />
    </Screen>
  ) : (
    props.children(data)
  );
}

const styles = StyleSheet.create({loading: {flex: 1, padding: 32}});
