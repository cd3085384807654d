import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { messageOf } from '@/lib/api/client';

export function Problem({ id, children }: { id?: string; children?: string | null }): ReactNode {
  return (
    children && (
      <p id={id} className="problem" role="alert" tabIndex={-1}>
        {children}
      </p>
    )
  );
}

export function CallProblem({ error }: { error: unknown }): ReactElement {
  return <Problem>{error ? messageOf(error) : null}</Problem>;
}

export interface FieldValue {
  value: string;
  problem?: string;
  onChange: (value: string) => void;
}

interface FieldProps
  extends
    FieldValue,
    Pick<ComponentProps<'input'>, 'type' | 'required' | 'autoFocus' | 'placeholder'> {
  label: string;
  hint?: string;
  /** Makes it a box of this many lines. */
  rows?: number;
  /** Makes it a menu of these labels, by their values. */
  choices?: Record<string, string>;
}

export function Field({
  label,
  hint,
  problem,
  onChange,
  rows,
  choices,
  ...given
}: FieldProps): ReactElement {
  const id = useId();
  const control = {
    ...given,
    id,
    'aria-invalid': Boolean(problem),
    'aria-describedby': problem || hint ? `${id}-note` : undefined,
    onChange: (event: { target: { value: string } }) => onChange(event.target.value),
  };
  const typed = rows ? (
    <textarea rows={rows} {...control} />
  ) : (
    <input autoComplete="off" {...control} />
  );
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {choices ? (
        <select {...control}>
          {!choices[given.value] && <option value="">Choose…</option>}
          {Object.entries(choices).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      ) : (
        typed
      )}
      <Problem id={`${id}-note`}>{problem}</Problem>
      {hint && !problem && (
        <p id={`${id}-note`} className="hint">
          {hint}
        </p>
      )}
    </div>
  );
}
