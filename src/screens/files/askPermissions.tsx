import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import type { RemoteFile } from '@/domain/file';
import {
  hasRight,
  MODE_HOLDERS,
  MODE_RIGHTS,
  permissions,
  permissionsOf,
  toggleRight,
} from '@/domain/fileMode';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { setPermissions } from '@/services/files/changes';
import { changeFiles, showInListing } from '@/stores/fileQueries';
import { present } from '@/stores/overlays';
import { toast } from '@/stores/toasts';

const schema = z.object({ digits: permissions });

export const askPermissions = (file: RemoteFile) =>
  present((close) => <PermissionsSheet file={file} onClose={close} />);

/** The boxes follow each digit as it is typed. One that is missing or wrong grants nothing. */
const digitsSoFar = (typed: string) =>
  permissions.safeParse(typed).data ??
  typed
    .replace(/[^0-7]/g, '0')
    .padEnd(3, '0')
    .slice(0, 3);

function PermissionsSheet({ file, onClose }: { file: RemoteFile; onClose: () => void }) {
  const form = useAppForm({
    schema,
    initial: { digits: permissionsOf(file.mode) },
    save: ({ digits }) => changeFiles((store) => setPermissions(store, file.path, digits)),
    onSaved(changed) {
      showInListing(changed);
      toast.done(t('files.permissions.done', { mode: changed.mode }));
      onClose();
    },
  });
  const digits = digitsSoFar(useWatch({ control: form.control, name: 'digits' }));

  return (
    <FormSheet
      title={t('files.permissions.title')}
      subtitle={file.name}
      submitLabel={t('common.save')}
      {...{ form, onClose }}
    >
      {/* Above the boxes, so that they stay under the finger when the sheet grows. */}
      {hasRight(digits, 'others', 'write') && (
        <Banner tone="warning" message={t('files.permissions.openToAll')} />
      )}
      <TextField
        mono
        selectTextOnFocus
        control={form.control}
        name="digits"
        label={t('files.permissions.octal')}
        hint={t(file.isDir ? 'files.permissions.usualFolder' : 'files.permissions.usualFile')}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <RightsGrid
        digits={digits}
        onChange={(next) =>
          form.setValue('digits', next, { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormSheet>
  );
}

function RightsGrid({ digits, onChange }: { digits: string; onChange: (digits: string) => void }) {
  return (
    <Card style={styles.grid}>
      <View aria-hidden style={styles.line}>
        <View style={styles.cell} />
        {MODE_RIGHTS.map((right) => (
          <Text key={right} variant="small" color="muted" centered style={styles.cell}>
            {t(`files.permissions.${right}`)}
          </Text>
        ))}
      </View>
      {MODE_HOLDERS.map((holder) => (
        <View key={holder} style={styles.line}>
          <Text aria-hidden variant="label" style={styles.cell}>
            {t(`files.permissions.${holder}`)}
          </Text>
          {MODE_RIGHTS.map((right) => (
            <View key={right} style={styles.cell}>
              <Checkbox
                labelHidden
                label={`${t(`files.permissions.${holder}`)}: ${t(`files.permissions.${right}`)}`}
                checked={hasRight(digits, holder, right)}
                onChange={() => onChange(toggleRight(digits, holder, right))}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, paddingBottom: 6, paddingRight: 4 },
  line: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
