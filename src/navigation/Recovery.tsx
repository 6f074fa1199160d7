import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/state/Notice';
import { Failure } from '@/domain/failure';
import { t } from '@/i18n';

/** Shown in place of the whole app when it could not start, or a screen could not be drawn. */
export function Recovery({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isKnown = error instanceof Failure;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingVertical: 40 }}>
      <Notice
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={isKnown ? error.message : t('common.crash.message')}
      >
        <Button label={t(isKnown ? 'common.retry' : 'common.crash.restart')} onPress={onRetry} />
      </Notice>
    </ScrollView>
  );
}
