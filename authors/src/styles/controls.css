:is(button, input, textarea, select) {
  color: inherit;
  font: inherit;
}
:is(button, input, textarea, select):focus-visible {
  outline: 2px solid var(--river);
  outline-offset: 1px;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding: 0.25rem 1rem;
  background: none;
  color: var(--fern);
  border: 1px solid;
  border-radius: 10px;
  font-weight: 600;
  line-height: 1.25;
  cursor: pointer;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button:enabled:hover {
  filter: brightness(1.12);
}
@media (prefers-reduced-motion: no-preference) {
  :is(button:enabled, a.card):active {
    scale: 0.97;
  }
}
button.danger {
  color: var(--berry);
}
button.main {
  background: var(--fern);
  color: var(--onFill);
  border-color: transparent;
}
button.main.danger {
  background: var(--berry);
}
/* Google allows its “G” only on a neutral ground, in these colours. */
button.google {
  background: #fff;
  color: #1f1f1f;
  border-color: var(--faded);
}
button.google img {
  height: 1.25rem;
}
button.plain {
  padding-inline: 0.5rem;
  border-color: transparent;
}
button.small {
  margin-block: -0.75rem;
  padding-inline: 0;
}
button.icon {
  width: 2.75rem;
  padding: 0;
  color: var(--faded);
  border-color: transparent;
}
button.chip {
  gap: 0.375rem;
  padding-inline: 0.75rem;
  background: var(--well);
  color: var(--ink);
  border-color: transparent;
  border-radius: 8px;
  font-size: 0.875rem;
  font-weight: 400;
}
button.chip:enabled:hover {
  border-color: var(--fern);
  filter: none;
}
button.chip[aria-pressed='true'] {
  background: var(--fern);
  color: var(--onFill);
}

.segments {
  display: flex;
  border-radius: 12px;
  background: var(--well);
}
.segments button {
  flex: 1 1 auto;
  min-width: 5.5rem;
  padding-inline: 0.25rem;
  color: var(--faded);
  border: 4px solid transparent;
  border-radius: 12px;
  background-clip: padding-box;
  font-size: 0.875rem;
}
.segments button[aria-pressed='true'] {
  background-color: var(--paper);
  color: var(--fern);
}
/* The chosen one must be the lighter, or it looks sunken. */
@media (prefers-color-scheme: dark) {
  .segments {
    background: var(--page);
    box-shadow: inset 0 0 0 1px var(--line);
  }
  .segments button[aria-pressed='true'] {
    background-color: var(--well);
  }
}
.segments button:enabled:hover {
  filter: none;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field > :is(label, legend),
.slider {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.field > legend {
  margin-bottom: 0.25rem;
}
.field > :is(input, textarea, select) {
  width: 100%;
  min-height: 2.75rem;
  padding: 0.5rem 0.75rem;
  background: var(--paper);
  border: 1px solid color-mix(in srgb, var(--faded) 55%, var(--line));
  border-radius: 10px;
}
/* The browser's own arrow touches the border. */
.field > select {
  padding-right: 2.25rem;
  appearance: none;
  background: conic-gradient(from -45deg at bottom, var(--faded) 90deg, transparent 0) right
    0.875rem center / 0.75rem 0.375rem no-repeat var(--paper);
}
.field > textarea {
  min-height: 4.25rem;
  resize: vertical;
  field-sizing: content;
}
.field > [aria-invalid='true'] {
  border-color: var(--berry);
}
::placeholder {
  color: var(--faded);
}
.slider input {
  width: 100%;
  height: 2.75rem;
  margin: 0;
  accent-color: var(--river);
  vertical-align: top;
}
.check {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
}
.check input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--fern);
}

.matches {
  display: grid;
  border: 1px solid var(--line);
  border-radius: 10px;
}
.matches button {
  flex-wrap: wrap;
  justify-content: start;
  gap: 0 0.5rem;
  padding-inline: 0.75rem;
  border: 0;
  text-align: start;
}
