import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Pills } from '@/components/Pills';
import type { CronLine } from '@/domain/cron';
import {
  describeSchedule,
  FIELD_RANGES,
  SCHEDULE_FIELDS,
  SCHEDULE_PRESETS,
  scheduleForm,
  scheduleText,
  type Schedule,
} from '@/domain/cronSchedule';
import { t } from '@/i18n';

interface Props {
  control: Control<CronLine, unknown, CronLine>;
  stored?: Schedule;
  onChange: (field: keyof Schedule, value: string) => void;
}

export function ScheduleFields({ control, stored, onChange }: Props) {
  const typed = scheduleForm(stored).safeParse(useWatch({ control })).data;
  const presets = SCHEDULE_PRESETS.map(({ name, schedule }) => ({
    value: schedule,
    label: t(`cron.presets.${name}`),
  }));
  const chosen = typed && presets.find(({ value }) => scheduleText(value) === scheduleText(typed));

  function choose(preset?: Schedule) {
    if (preset) SCHEDULE_FIELDS.forEach((field) => onChange(field, preset[field]));
  }

  return (
    <>
      <Field label={t('cron.schedule')}>
        <Pills
          label={t('cron.schedule')}
          options={presets}
          value={chosen?.value}
          onChange={choose}
        />
        <Banner
          icon="time-outline"
          tone={typed ? 'accent' : 'neutral'}
          title={typed ? describeSchedule(typed) : t('cron.unreadable')}
          message={t(typed ? 'cron.serverTime' : 'cron.syntax')}
        />
      </Field>
      <View style={styles.grid}>
        {SCHEDULE_FIELDS.map((field) => (
          <View key={field} style={styles.cell}>
            <TextField
              control={control}
              name={field}
              label={t(`cron.fields.${field}`)}
              hint={t(
                field === 'weekday' ? 'cron.weekdayRange' : 'cron.range',
                FIELD_RANGES[field],
              )}
              keyboardType="numbers-and-punctuation"
              enterKeyHint={field === 'weekday' ? 'done' : 'next'}
              selectTextOnFocus
              mono
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '28%' },
});
