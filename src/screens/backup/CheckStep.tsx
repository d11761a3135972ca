import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceTile } from '../../components/ChoiceTile';
import { playHaptic } from '../../components/haptics';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { spacing } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { buildBackupChallenge } from '../../domain/recovery-phrase/backupChallenge';
import { useSessionAction } from '../../hooks/useSessionAction';
import { SessionFailureBanner } from '../unlock/SessionFailureBanner';
import { BackupPage, type BackupStepProps } from './BackupPage';

interface CheckStepProps extends BackupStepProps {
  onBack: () => void;
}

export function CheckStep({ words, ...pageProps }: CheckStepProps): ReactNode {
  const session = useSession();
  const { showToast } = useToast();
  const { runAction, isBusy, failure } = useSessionAction();
  const [questions] = useState(() => buildBackupChallenge(words, Math.random));
  const [answers, setAnswers] = useState<Record<number, string>>({});
  const [hasMismatch, setHasMismatch] = useState(false);

  function selectAnswer(wordNumber: number, word: string): void {
    setAnswers((previous) => ({ ...previous, [wordNumber]: word }));
    setHasMismatch(false);
  }

  async function submitAnswers(): Promise<void> {
    if (questions.some(({ wordNumber, correctWord }) => answers[wordNumber] !== correctWord)) {
      // Naming the wrong answer would let the check be passed without the written phrase.
      setAnswers({});
      setHasMismatch(true);
      playHaptic('failure');
      return;
    }
    await session.updateSettings({ backedUp: true });
    playHaptic('success');
    showToast('Wallet backed up');
    pageProps.onFinish();
  }

  return (
    <BackupPage
      {...pageProps}
      stepNumber={2}
      title="Check your backup"
      subtitle="Pick each word from what you wrote."
      footer={
        <>
          {hasMismatch && (
            <Banner
              variant="danger"
              lead="Those don't match."
              message="Go back and check what you wrote."
            />
          )}
          <SessionFailureBanner failure={failure} />
          <Button
            label="Done"
            disabled={questions.some(({ wordNumber }) => !answers[wordNumber])}
            busy={isBusy}
            onPress={() => runAction(submitAnswers)}
          />
        </>
      }
    >
      {questions.map(({ wordNumber, choices }) => (
        <View key={wordNumber} style={styles.question}>
          <Text weight="bold">{`Word ${wordNumber}`}</Text>
          <View role="radiogroup" aria-label={`Word ${wordNumber}`} style={styles.choices}>
            {choices.map((word) => (
              <ChoiceTile
                key={word}
                label={word}
                selected={answers[wordNumber] === word}
                onPress={() => selectAnswer(wordNumber, word)}
              />
            ))}
          </View>
        </View>
      ))}
    </BackupPage>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm, marginTop: spacing.sm },
  choices: { flexDirection: 'row', gap: spacing.sm },
});
