import type { ReactNode } from 'react';

import type { Failure } from '@/domain/failure';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import { formatAge } from '@/i18n/format';
import { reviewCertificate } from '@/stores/certificateReview';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Body } from '../screen/Body';
import { Loading } from './Loading';
import { LoadingRows } from './LoadingRows';
import { Notice } from './Notice';

/** The part of a react-query result that the shared states need. */
export interface Loadable<T> {
  data: T | undefined;
  error: Failure | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export function nextStep({ error, refetch }: Loadable<unknown>) {
  const question = error?.detail.question;
  return question
    ? { label: t('certificate.review'), onPress: () => reviewCertificate(question) }
    : { label: t('common.retry'), onPress: refetch };
}

interface NoDataProps {
  query: Loadable<unknown>;
  isList?: boolean;
  /** Further buttons on failure. */
  children?: ReactNode;
}

/** Why there is no data yet: offline, failed or loading. */
export function NoData({ query, isList, children }: NoDataProps) {
  if (!useOnline()) {
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!query.error) return isList ? <LoadingRows /> : <Loading />;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={query.error.message}
    >
      <Button variant="tinted" {...nextStep(query)} />
      {children}
    </Notice>
  );
}

export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  const message = updatedAt
    ? t('common.offline.stale', { age: formatAge(new Date(updatedAt)) })
    : t('common.offline.noChanges');
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={message}
    />
  );
}

/** Says so when the data on screen could not be brought up to date. */
export function StaleBanner({ query }: { query: Loadable<unknown> }) {
  if (!useOnline()) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  return (
    query.error && (
      <Banner
        tone="warning"
        title={t('common.refreshFailed')}
        message={query.error.message}
        onPress={nextStep(query).onPress}
      />
    )
  );
}

/** A scrolling page of one query's data, with all of its states and pull to refresh. */
export function QueryBody<T>({
  query,
  children,
}: {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}) {
  return (
    <Body onRefresh={query.refetch}>
      {query.data === undefined ? (
        <NoData query={query} />
      ) : (
        <>
          <StaleBanner query={query} />
          {children(query.data)}
        </>
      )}
    </Body>
  );
}

interface ItemProps<T> {
  query: Loadable<readonly T[]>;
  name: string;
  find: (item: T) => boolean;
  children: (item: T) => ReactNode;
}

/** The page of one row of a list, which may have been deleted elsewhere. */
export function ItemBody<T>({ query, name, find, children }: ItemProps<T>) {
  const item = query.data?.find(find);
  return (
    <QueryBody query={query}>
      {() =>
        item === undefined ? (
          <Notice
            icon="help-outline"
            tone="neutral"
            title={t('common.gone')}
            message={t('panelFailures.notFound', { name })}
          />
        ) : (
          children(item)
        )
      }
    </QueryBody>
  );
}
