import type { Fact } from '@/components/FactList';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { t } from '@/i18n';

/** What tells this account from others, as far as it is known. Never a secret. */
export function useAccountFacts(): Fact[] {
  const profile = useOpenProfile();
  const info = useAccountInfo().data;
  return [
    { label: t('profiles.username'), value: profile?.username },
    { label: t('dashboard.search.domainKinds.main'), value: info?.mainDomain },
    { label: t('dashboard.server'), value: info?.serverName || profile?.host },
    { label: t('dashboard.ip'), value: info?.ip },
    { label: t('account.details.plan'), value: info?.plan },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
