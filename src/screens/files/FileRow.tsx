import { ActivityIndicator } from 'react-native';

import { fileIcon } from '@/components/files/fileIcon';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { RemoteFile } from '@/domain/file';
import { t } from '@/i18n';
import { usePalette } from '@/theme';

import { describeFile } from './describeFile';
import type { FileMenu } from './useFileMenu';
import type { Selection } from './useSelection';

interface Props {
  file: RemoteFile;
  isProtected?: boolean;
  selection: Selection;
  menu: FileMenu;
}

export function FileRow({ file, isProtected, selection, menu }: Props) {
  const { muted } = usePalette();
  const { icon, tone } = fileIcon(file);
  const toggle = () => selection.toggle(file);
  const row = {
    title: file.name,
    detail: describeFile(file),
    badges: isProtected ? [{ label: t('files.protect.badge'), tone: 'success' as const }] : [],
    onLongPress: toggle,
  };

  if (selection.isOn) {
    // The checkbox takes the icon's place, so the icon moves to the end.
    const kind = <Icon name={icon} color={tone} />;
    return <Row {...row} checked={selection.has(file)} value={kind} onPress={toggle} />;
  }
  return (
    <Row
      {...{ ...row, icon, tone }}
      value={
        menu.following === file.path ? (
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={muted} />
        ) : (
          <Text variant="detail" color="muted" mono maxFontSizeMultiplier={1.3}>
            {file.isLink ? '' : file.mode}
          </Text>
        )
      }
      onPress={() => menu.open(file)}
      onMore={() => menu.show(file)}
    />
  );
}
