import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { CheckMark } from './Checkbox';
import { Icon, IconTile, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  badges?: BadgeProps[];
  /** For paths, records and commands. */
  mono?: 'title' | 'detail';
  /** How many lines the title and the detail may each take; 0 for all. */
  lines?: number;
  /** Makes the row a checkbox, shown in place of the icon. */
  checked?: boolean;
  /** Shown at the end in place of the chevron; not for controls. */
  value?: ReactNode;
  /** A control of its own beside the row. */
  control?: ReactNode;
  /** Under the detail, such as a meter. */
  children?: ReactNode;
  /** Greys and disables it while offline. */
  needsServer?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  /** Adds the "…" button. */
  onMore?: () => unknown;
}

export function Row(props: Props) {
  const { title, detail, icon, mono, lines = 2, checked, value, children, onPress, onMore } = props;
  const disabled = !useOnline() && props.needsServer;
  const isNarrow = useIsNarrow();
  const isCheckbox = checked !== undefined;
  const control = onMore ? (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label={t('common.actionsFor', { name: title })}
      onPress={onMore}
    />
  ) : (
    props.control
  );
  const bodyStyle = [styles.body, isNarrow && styles.narrow, !!control && styles.beforeControl];

  const content = (
    <>
      {isCheckbox ? (
        <CheckMark checked={checked} />
      ) : (
        icon && <IconTile icon={icon} tone={disabled ? 'neutral' : props.tone} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="label"
            color={disabled ? 'muted' : 'ink'}
            mono={mono === 'title'}
            numberOfLines={lines || undefined}
          >
            {title}
          </Text>
          {props.badges?.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        {!!detail && (
          <Text
            variant="detail"
            color="muted"
            mono={mono === 'detail'}
            numberOfLines={lines || undefined}
          >
            {detail}
          </Text>
        )}
        {!!children && <View style={styles.below}>{children}</View>}
      </View>
      {value ??
        (onPress && !control && !isCheckbox && (
          <Icon name="chevron-forward" size={18} color="muted" />
        ))}
    </>
  );

  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={bodyStyle}>
          {content}
        </View>
      )}
      {!!control && <View style={styles.control}>{control}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  narrow: { gap: 8, paddingLeft: 10, paddingRight: 8 },
  beforeControl: { paddingRight: 0 },
  control: { paddingRight: 4 },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  below: { marginTop: 4, gap: 4 },
});
