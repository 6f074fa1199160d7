import { addressCount, type AddressSpan } from '@/domain/ipDeny';
import { t } from '@/i18n';

const TRILLION = 1e12;

export function describeCount(span: AddressSpan): string {
  const count = addressCount(span);
  return count > TRILLION ? t('security.countless') : t('security.addresses', { count });
}

/** Nothing for a single address. */
export function describeEnds(span: AddressSpan): string | undefined {
  const [first, last] = [`${span.first}`, `${span.last}`];
  return first === last ? undefined : t('security.fromTo', { first, last });
}
