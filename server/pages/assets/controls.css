.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: var(--radius-card);
  background: var(--surfaceMuted);
  color: var(--text);
  font: 700 var(--font-body) var(--heading);
  text-decoration: none;
  cursor: pointer;

  &.primary {
    min-height: 52px;
    background: var(--primary);
    color: var(--onPrimary);
    font: 700 var(--font-headline) var(--heading);
  }

  &.quiet {
    background: none;
    color: var(--textMuted);
  }

  @media (hover: hover) {
    &:hover {
      border-color: var(--accent);
    }
  }

  &:active {
    transform: scale(0.97);
  }

  [data-pending] &.primary {
    opacity: 0.6;
    cursor: progress;
  }
}

.field {
  display: grid;
  gap: 4px;
  color: var(--textMuted);
  font: var(--font-secondary) var(--sans);
  text-align: start;

  input,
  textarea {
    width: 100%;
    min-height: 48px;
    padding: 12px;
    border: 1px solid color-mix(in srgb, var(--textMuted) 50%, var(--border));
    border-radius: 12px;
    background: var(--background);
    color: var(--text);
    /* iOS zooms in on a field whose text is under 16px. */
    font: 1rem/1.4 var(--sans);
    resize: vertical;
  }
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;

  input {
    flex: none;
    width: 20px;
    height: 20px;
    accent-color: var(--primary);
  }
}

/* The live region stays rendered while it is empty, but outside the stack, where it would add a gap. */
.form-status:not(:has(> :not([hidden]))) {
  position: absolute;
}

/* A bottom sheet on a phone, and centred on a wider screen. */
dialog {
  width: 100%;
  max-width: 28rem;
  margin: auto auto 0;
  padding: 24px 16px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--surface);
  color: var(--text);

  &::backdrop {
    background: color-mix(in srgb, var(--scrim) 60%, transparent);
  }

  h2 {
    font: 700 var(--font-title) var(--heading);
  }

  @media (min-width: 30rem) {
    margin: auto;
    padding: 24px;
    border-radius: var(--radius-sheet);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition:
      transform var(--duration),
      border-color var(--duration);
  }
}
