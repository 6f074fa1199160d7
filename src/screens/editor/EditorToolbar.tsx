import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input, VERBATIM_KEYBOARD_TYPE } from '@/components/Input';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

import type { Command } from './code/CodeView';
import type { EditorStatus } from './code/createEditor';
import type { Matches } from './code/find';

// What code needs most, and a phone's keyboard hides deepest.
const KEYS = [...'\t#<>/;$="\'{}()[]_'];

type Run = (command: Command, text?: string) => void;

interface ToolbarProps {
  status: EditorStatus;
  run: Run;
  readOnly: boolean;
  wrap: boolean;
  onWrap: (wrap: boolean) => void;
  onFind: () => void;
}

export function EditorToolbar({ status, run, readOnly, wrap, onWrap, onFind }: ToolbarProps) {
  const styles = useStyles();
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <View style={styles.bar}>
      <IconButton variant="plain" icon="search-outline" label={t('editor.find')} onPress={onFind} />
      <Touchable
        role="switch"
        aria-label={t('editor.wrap')}
        aria-checked={wrap}
        onPress={() => onWrap(!wrap)}
        style={[styles.key, wrap && styles.on]}
      >
        <Icon name="return-down-back-outline" color={wrap ? 'accent' : 'muted'} />
      </Touchable>
      {!readOnly && (
        <>
          {(['undo', 'redo'] as const).map((step) => (
            <IconButton
              key={step}
              variant="plain"
              icon={`arrow-${step}-outline`}
              label={t(`editor.${step}`)}
              disabled={step === 'undo' ? !status.canUndo : !status.canRedo}
              onPress={() => run(step)}
            />
          ))}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            style={styles.fill}
            contentContainerStyle={styles.keys}
          >
            {KEYS.map((key) => (
              <Touchable
                key={key}
                aria-label={t('editor.type', { key: key.trim() || t('editor.tab') })}
                onPress={() => run('type', key)}
                style={[styles.key, styles.well]}
              >
                <Text variant={key.trim() ? 'lead' : 'small'} mono maxFontSizeMultiplier={1.4}>
                  {key.trim() || t('editor.tab')}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
        </>
      )}
      {hasKeyboard && (
        <IconButton
          variant="plain"
          icon="chevron-down"
          label={t('editor.hideKeyboard')}
          onPress={() => run('blur')}
        />
      )}
    </View>
  );
}

interface FindProps {
  typed: string;
  /** Null closes the bar. */
  onChange: (typed: string | null) => void;
  matches: Matches | null;
  run: Run;
}

function describe({ current, count, hasMore }: Matches) {
  const total = hasMore ? `${count}+` : count;
  return current > 0 ? t('editor.match', { current, total }) : t('editor.found', { total });
}

export function FindBar({ typed, onChange, matches, run }: FindProps) {
  const styles = useStyles();
  const close = () => onChange(null);
  const hasNone = !matches?.count;
  useAndroidBack(close);
  return (
    <View style={styles.bar}>
      <View style={[styles.field, styles.well]}>
        <Input
          autoFocus
          role="searchbox"
          aria-label={t('editor.find')}
          placeholder={t('editor.find')}
          keyboardType={VERBATIM_KEYBOARD_TYPE}
          enterKeyHint="search"
          submitBehavior="submit"
          value={typed}
          onChangeText={onChange}
          onSubmitEditing={() => hasNone || run('findNext')}
        />
        {matches && (
          <Text aria-live="polite" variant="detail" color={hasNone ? 'danger' : 'muted'}>
            {describe(matches)}
          </Text>
        )}
      </View>
      {(['findPrevious', 'findNext'] as const).map((step) => (
        <IconButton
          key={step}
          variant="plain"
          icon={step === 'findNext' ? 'chevron-down' : 'chevron-up'}
          label={t(`editor.${step}`)}
          disabled={hasNone}
          onPress={() => run(step)}
        />
      ))}
      <IconButton variant="plain" icon="close" label={t('common.close')} onPress={close} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingLeft: 8 },
  fill: { flex: 1 },
  keys: { gap: 4, paddingHorizontal: 4 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  on: { backgroundColor: palette.tones.accent.tint },
  well: { borderRadius: radius.card, backgroundColor: palette.well },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
}));
