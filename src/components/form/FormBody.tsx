import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Submission } from '@/hooks/useAppForm';
import { useOnline } from '@/hooks/useOnline';
import { GUTTER } from '@/theme';

import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Footer } from '../screen/Footer';
import { OfflineBanner } from '../state/QueryState';

export interface SubmitProps {
  form: Submission;
  submitLabel: string;
  /** A quieter button before the main one. */
  secondary?: ButtonProps;
  worksOffline?: boolean;
}

/** A form's buttons, under the reason why it was not or cannot be sent. */
export function SubmitBar({ form, submitLabel, secondary, worksOffline }: SubmitProps) {
  const blocked = !useOnline() && !worksOffline;
  return (
    <>
      {blocked && <OfflineBanner />}
      {form.failure && (
        <ScrollView tabIndex={0} style={styles.failure}>
          <Banner tone="danger" message={form.failure.message} />
        </ScrollView>
      )}
      <ButtonRow>
        {secondary && <Button variant="tinted" disabled={form.busy} {...secondary} />}
        <Button label={submitLabel} busy={form.busy} disabled={blocked} onPress={form.submit} />
      </ButtonRow>
    </>
  );
}

// Leaves the focused field's hint or error in view too.
const ROOM_UNDER_FIELD = 56;

/** Fields that scroll clear of the keyboard, over a submit bar that rides on it. */
export function FormBody({ children, ...submit }: SubmitProps & { children: ReactNode }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        <SubmitBar {...submit} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 18, paddingTop: 4, paddingBottom: 24, paddingHorizontal: GUTTER },
  failure: { maxHeight: 160 },
});
