import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchIn } from '@/domain/search';
import { ask } from '@/stores/overlays';
import { GUTTER } from '@/theme';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { List } from '../List';
import type { Option } from '../Pills';
import { NoMatches } from '../QueryList';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 10;

interface Choice<T> {
  title: string;
  options: Option<T>[];
  value?: T;
}

/** The chosen value, or undefined when the sheet was closed. */
export const pickOption = <T,>(choice: Choice<T>) =>
  ask<T>((answer) => <OptionSheet {...choice} answer={answer} />);

export const optionsOf = (names: readonly string[]): Option<string>[] =>
  names.map((name) => ({ value: name, label: name }));

function OptionSheet<T>({
  title,
  options,
  value,
  answer,
}: Choice<T> & { answer: (value?: T) => void }) {
  const [typed, setTyped] = useState('');
  const search = useMemo(() => searchIn(options, ({ label }) => label), [options]);
  const isLong = options.length > MOST_WITHOUT_SEARCH;

  const renderOption = (option: Option<T>) => {
    const chosen = option.value === value;
    return (
      <Touchable role="radio" aria-checked={chosen} onPress={() => answer(option.value)}>
        <Card style={styles.option}>
          <View style={styles.texts}>
            <Text variant="label">{option.label}</Text>
            {!!option.detail && (
              <Text variant="detail" color="muted">
                {option.detail}
              </Text>
            )}
          </View>
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            color={chosen ? 'accent' : 'muted'}
          />
        </Card>
      </Touchable>
    );
  };

  return (
    <Sheet title={title} tall={isLong} onClose={() => answer()}>
      {isLong ? (
        <>
          <View style={styles.search}>
            <SearchField value={typed} onChange={setTyped} />
          </View>
          <List
            items={search(typed)}
            keyOf={({ label }) => label}
            renderRow={renderOption}
            viewKey={typed}
            whenEmpty={<NoMatches />}
          />
        </>
      ) : (
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {options.map((option) => (
            <View key={option.label}>{renderOption(option)}</View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  options: { gap: 8 },
  option: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  texts: { flex: 1, gap: 2 },
});
