import { useMutation } from '@tanstack/react-query';
import { useId, useRef, type ReactElement, type ReactNode } from 'react';
import { CallProblem } from './Field';

export interface Question {
  title: string;
  message: string;
  action: string;
}

interface ActionProps {
  run: () => unknown;
  /** Asked first, for what cannot be undone. */
  question?: Question;
  className?: string;
  'aria-label'?: string;
  children: ReactNode;
}

/** A button that rests while its work runs, and shows a failure beside itself. */
export function Action({ run, question, children, ...button }: ActionProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => run() });
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  return (
    <>
      <button
        {...button}
        type="button"
        disabled={isPending}
        onClick={() => (question ? dialog.current?.showModal() : mutate())}
      >
        {children}
      </button>
      <CallProblem error={error} />
      {question && (
        <dialog ref={dialog} aria-labelledby={titleId}>
          <h2 id={titleId}>{question.title}</h2>
          <p>{question.message}</p>
          <form method="dialog" className="row end">
            <button className="plain">Keep it</button>
            <button className="danger main" onClick={() => mutate()}>
              {question.action}
            </button>
          </form>
        </dialog>
      )}
    </>
  );
}

export const RETIRE_QUESTION: Question = {
  title: 'Retire this outing?',
  message:
    'It leaves Explore, and reads “No longer offered” for those who took it. Its posts stay.',
  action: 'Retire it',
};
