import { Meter } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { MAIL_FOLDER } from '@/domain/folderRisk';
import { parentPath, showPath } from '@/domain/remotePath';
import { formatNumber, t } from '@/i18n';
import { formatAge, formatBytes } from '@/i18n/format';

import type { Ranked, Ranking } from './ranking';

interface Props {
  row: Ranked;
  ranking: Ranking;
  /** The amount that fills a meter. */
  most: number;
  checked: boolean;
  onPress: () => void;
}

export function RankedRow({ row, ranking, most, checked, onPress }: Props) {
  const { path, amount, file, folder } = row;
  const byCount = ranking === 'mostFiles';
  const place = showPath(parentPath(path)).slice(1) || t('space.home');
  const isMail = path === MAIL_FOLDER;

  function describe() {
    if (file)
      return { checked, title: file.name, detail: `${place} · ${formatAge(file.modifiedAt)}` };
    if (isMail) {
      const [title, detail] = [t('space.mail.title'), t('space.mail.detail')];
      return { icon: 'mail-outline', tone: 'info', title, detail } as const;
    }
    const other = byCount ? formatBytes(folder.bytes) : t('space.files', { count: folder.files });
    const detail = `${place} · ${other}`;
    return { icon: 'folder', tone: 'warning', title: folder.name, detail } as const;
  }

  const value = (
    <Text variant="label" style={{ minWidth: 60, textAlign: 'right' }}>
      {byCount ? formatNumber(amount) : formatBytes(amount)}
    </Text>
  );
  return (
    <Row {...describe()} value={value} onPress={onPress}>
      <Meter share={amount / most} tone={isMail ? 'info' : 'accent'} />
    </Row>
  );
}
