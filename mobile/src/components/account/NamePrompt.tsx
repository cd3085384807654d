import { nameProblem, STARTING_NAME } from '@nature-guide/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, Field } from '@/components/ui';
import { useAccount, useScreenState } from '@/hooks/useAccount';
import { messageOf } from '@/lib/api/client';
import { currentAccount, updateOwnProfile } from '@/runtime/session';
import { useSession } from '@/store/session';

/** Asks someone who never chose a name for one, before others see it. Gives false if they turn back. */
export function askForName(): Promise<boolean> {
  const { screen } = currentAccount();
  const isUnnamed = useSession.getState().profile?.displayName === STARTING_NAME;
  return new Promise((resolve) => {
    if (!isUnnamed || screen.getState().hasAnsweredName) return resolve(true);
    const answerName = (goesOn: boolean): void => {
      screen.setState({ answerName: null, hasAnsweredName: goesOn });
      resolve(goesOn);
    };
    screen.setState({ answerName });
  });
}

function NameDialog({ answer }: { answer: (goesOn: boolean) => void }): ReactElement {
  const account = useAccount();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const saving = useMutation({
    mutationFn: () => account.api.updateOwnProfile({ displayName: name }),
    onSuccess: updateOwnProfile,
    onError: (error) => setProblem(messageOf(error)),
  });
  const save = (): void => {
    setProblem(nameProblem(name));
    if (!nameProblem(name)) saving.mutate(undefined, { onSuccess: () => answer(true) });
  };
  return (
    <Dialog
      title="What should people call you?"
      message="Everyone can see it. A nickname is fine."
      onClose={() => answer(false)}
    >
      <Field
        label="Display name"
        autoComplete="nickname"
        autoCapitalize="words"
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        problem={problem}
      />
      <Button label="Save and send" busy={saving.isPending} onPress={save} className="mt-2" />
      <Button
        weight="text"
        tone="faded"
        label={`Send as ${STARTING_NAME}`}
        onPress={() => answer(true)}
      />
    </Dialog>
  );
}

/** The root layout renders it once. */
export function NamePrompt(): ReactElement | null {
  const answer = useScreenState(({ answerName }) => answerName);
  return answer && <NameDialog answer={answer} />;
}
