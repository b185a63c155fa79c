import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast-host';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useSignIn } from './use-sign-in';

/** Keeps the message and the button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const model = useSignIn();

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.column}>
          {model.step === 'email' ? <EmailStep model={model} /> : <CodeStep model={model} />}
        </View>
      </KeyboardAwareScrollView>
      <ToastHost />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, alignItems: 'center', padding: spacing.lg },
  column: { flexGrow: 1, width: '100%', maxWidth: 460, gap: spacing.lg },
}));
