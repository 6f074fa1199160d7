import { Banner } from '@/components/Banner';
import { copyText } from '@/components/copyText';
import { Field } from '@/components/form/Field';
import { showActions } from '@/components/overlay/showActions';
import { Pills } from '@/components/Pills';
import { SwitchRow } from '@/components/SwitchRow';
import { preferencesSchema, type Preferences } from '@/domain/preferences';
import type { FileRoute } from '@/domain/profile';
import { showPath } from '@/domain/remotePath';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { switchRoute } from '@/stores/fileQueries';
import { changePreferences, usePreferences } from '@/stores/preferences';
import { toast } from '@/stores/toasts';

import { useFileRoute } from './fileRoute';
import { action, offered } from './menuActions';

interface Choices {
  /** Null when there is nothing to select. */
  select: (() => void) | null;
  freeUpSpace: () => void;
}

export const showViewOptions = (path: string, { select, freeUpSpace }: Choices) =>
  showActions({
    title: t('files.view.title'),
    subtitle: showPath(path),
    details: <ViewOptions />,
    actions: offered([
      select && action('select', select),
      action('copyPath', () => copyText(showPath(path))),
      action('freeUpSpace', freeUpSpace),
    ]),
  });

const prefer = (change: Partial<Preferences>) => changePreferences(change).catch(toast.failed);

function ViewOptions() {
  const { fileOrder, showDotfiles } = usePreferences();
  const { route, ftpName } = useFileRoute();
  const switching = useTask(switchRoute, { showsFailure: true });
  return (
    <>
      <Field label={t('files.view.order')}>
        <Pills
          label={t('files.view.order')}
          options={preferencesSchema.shape.fileOrder.options.map((value) => ({
            value,
            label: t(`files.view.by.${value}`),
          }))}
          value={fileOrder}
          onChange={(order) => prefer({ fileOrder: order })}
        />
      </Field>
      <Field
        label={t('files.route.title')}
        hint={switching.busy ? t('files.route.trying') : undefined}
      >
        <Pills<FileRoute | null>
          label={t('files.route.title')}
          options={[
            { value: 'ftp', label: t(`files.route.${ftpName}`) },
            { value: 'panel', label: t('files.route.panel') },
          ]}
          value={route}
          onChange={(chosen) => chosen && chosen !== route && switching.run(chosen)}
        />
      </Field>
      {switching.failure && <Banner tone="danger" message={switching.failure.message} />}
      <SwitchRow
        label={t('files.view.dotfiles')}
        detail={t('files.view.dotfilesDetail')}
        value={showDotfiles}
        onChange={(shown) => prefer({ showDotfiles: shown })}
      />
    </>
  );
}
