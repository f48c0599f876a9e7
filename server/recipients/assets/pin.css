.pin {
  position: relative;
  display: flex;
  gap: min(8px, 1.5vw);

  input {
    width: 100%;
    min-height: 56px;
    font: 700 var(--font-title) var(--heading);
    text-align: center;
  }

  span {
    display: none;
  }
}

/* With scripts, the one real input lies invisibly over six cells that mirror it. */
@media (scripting: enabled) {
  .pin {
    input {
      position: absolute;
      inset: 0;
      opacity: 0;
    }

    span {
      display: grid;
      flex: 1;
      min-height: min(56px, 15vw);
      border: 1px solid color-mix(in srgb, var(--textMuted) 50%, var(--border));
      border-radius: min(12px, 3vw);
      background: var(--surfaceMuted);
      font: 700 var(--font-title) var(--heading);
      place-items: center;
    }

    input[aria-invalid='true'] ~ span:empty {
      border-color: var(--danger);
    }

    input:focus ~ .active {
      outline: 2px solid var(--accentText);
      outline-offset: -1px;
    }
  }
}
