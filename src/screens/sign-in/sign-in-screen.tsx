import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast-host';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { BrandPanel } from './brand-panel';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useSignIn } from './use-sign-in';

/** Keeps the message and the button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;
const TWO_PANE_MIN_WIDTH = 800;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const model = useSignIn();
  const hasTwoPanes = useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;

  return (
    <SafeAreaView style={styles.screen}>
      {hasTwoPanes && (
        <View style={styles.brandPane}>
          <BrandPanel />
        </View>
      )}
      <View style={styles.formPane}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.column, hasTwoPanes && styles.centered]}>
            {!hasTwoPanes && model.step === 'email' && <BrandPanel />}
            {model.step === 'email' ? <EmailStep model={model} /> : <CodeStep model={model} />}
          </View>
        </KeyboardAwareScrollView>
        <ToastHost bottomOffset={spacing.sm} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  brandPane: { flex: 1, padding: spacing.lg },
  formPane: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', padding: spacing.lg },
  column: { flexGrow: 1, width: '100%', maxWidth: 460, gap: spacing.lg },
  centered: { justifyContent: 'center' },
}));
