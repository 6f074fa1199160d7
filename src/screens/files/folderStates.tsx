import { Button } from '@/components/Button';
import { NoMatches } from '@/components/QueryList';
import { Body } from '@/components/screen/Body';
import { Notice } from '@/components/state/Notice';
import { NoData } from '@/components/state/QueryState';
import { failedWith } from '@/domain/failure';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { switchRoute } from '@/stores/fileQueries';
import { changePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { toast } from '@/stores/toasts';

import { useEditServer } from '../signIn/useEditServer';
import { useFileRoute } from './fileRoute';
import type { Folder } from './useFolder';

/** Where the route is at fault rather than the folder, it offers the other one and the settings. */
export function NoListing({ query }: Pick<Folder, 'query'>) {
  const editServer = useEditServer(useSession(({ profileId }) => profileId ?? ''));
  const other = useFileRoute().route === 'panel' ? 'ftp' : 'panel';
  const switching = useTask(() => switchRoute(other));
  const isAboutFolder = failedWith(query.error, 'notFound', 'notAFolder', 'permissionDenied');
  return (
    <Body onRefresh={query.refetch}>
      <NoData isList query={query}>
        {!isAboutFolder && (
          <>
            <Button
              variant="plain"
              label={t(`files.route.use.${other}`)}
              busy={switching.busy}
              onPress={switching.run}
            />
            <Button variant="plain" label={t('profiles.edit')} onPress={editServer} />
          </>
        )}
      </NoData>
    </Body>
  );
}

export function EmptyFolder({ folder: { visibleCount, hiddenCount } }: { folder: Folder }) {
  if (visibleCount > 0) return <NoMatches />;
  const state = hiddenCount > 0 ? 'allHidden' : 'empty';
  return (
    <Notice
      icon="folder-open-outline"
      tone="warning"
      title={t(`files.${state}.title`)}
      message={t(`files.${state}.message`)}
    >
      {hiddenCount > 0 && (
        <Button
          variant="tinted"
          label={t('files.view.dotfiles')}
          onPress={() => changePreferences({ showDotfiles: true }).catch(toast.failed)}
        />
      )}
    </Notice>
  );
}
