body {
  display: grid;
  min-height: 100dvh;
  padding: 16px;
  place-items: center;

  /* High on a phone, so that the keyboard covers no field. */
  @media (max-width: 30rem) {
    padding-top: 6dvh;
    align-items: start;
  }
}

.message {
  width: 100%;
  max-width: 26rem;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  background: var(--surface);
}

.message-banner {
  display: grid;
  gap: 16px;
  padding: 20px 20px 40px;
}

.message-icon {
  display: grid;
  width: 80px;
  height: 80px;
  margin: 8px auto 0;
  border-radius: 50%;
  background: var(--accent);
  box-shadow:
    0 0 0 10px color-mix(in srgb, var(--accent) 14%, transparent),
    0 0 0 22px color-mix(in srgb, var(--accent) 7%, transparent);
  color: var(--onAccent);
  place-items: center;

  .icon {
    width: 38px;
    height: 38px;
  }
}

.message-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 24px 20px;
  text-align: center;
  text-wrap: balance;

  h1 {
    font: 700 var(--font-title) var(--heading);
  }

  > p + * {
    margin-top: 12px;
  }
}
