import type { ReactNode } from 'react';

import { useOnline } from '@/hooks/useOnline';
import { present } from '@/stores/overlays';
import { toast } from '@/stores/toasts';
import { themedStyles } from '@/theme';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

export interface Action {
  label: string;
  icon: IconName;
  /** A failure is shown as a toast. */
  onPress: () => unknown;
  destructive?: boolean;
  worksOffline?: boolean;
}

interface Menu {
  title: string;
  subtitle?: string;
  /** Shown above the actions. */
  details?: ReactNode;
  actions: Action[];
}

export function showActions(menu: Menu) {
  present((close) => <ActionSheet {...menu} onClose={close} />);
}

function ActionSheet({ actions, details, ...sheet }: Menu & { onClose: () => void }) {
  const styles = useStyles();
  const online = useOnline();

  async function choose({ onPress }: Action) {
    sheet.onClose();
    await onPress();
  }

  return (
    <Sheet {...sheet}>
      {details}
      {actions.length > 0 && (
        <Card style={styles.card}>
          {actions.map((action, index) => {
            const disabled = !online && !action.worksOffline;
            return (
              <Touchable
                key={action.label}
                disabled={disabled}
                onPress={() => choose(action).catch(toast.failed)}
                style={[styles.action, index > 0 && styles.divided, disabled && styles.disabled]}
              >
                <Icon name={action.icon} color={action.destructive ? 'danger' : 'accent'} />
                <Text variant="label" color={action.destructive ? 'danger' : 'ink'}>
                  {action.label}
                </Text>
              </Touchable>
            );
          })}
        </Card>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, padding: 0 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingHorizontal: 16,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
  disabled: { opacity: 0.5 },
}));
