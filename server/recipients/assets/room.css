body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 76rem;
  margin: auto;
  padding: 16px;
}

footer p {
  flex: 1 1 8rem;
}

.room-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 48px;
  padding: 20px;
  border-radius: var(--radius-sheet);

  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 32px;
  }

  dt {
    font: var(--font-secondary) var(--sans);
    opacity: 0.8;
  }

  dd {
    font: 700 var(--font-body) var(--heading);
  }
}

.room-title {
  color: var(--accentText);
  font: 700 var(--font-body) var(--heading);
}

.room-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.room-empty {
  display: grid;
  gap: 4px;
  padding-block: 64px;
  text-align: center;
  justify-items: center;

  .icon {
    width: 48px;
    height: 48px;
    color: var(--accentText);
  }
}

video {
  width: 100%;
  max-height: 70vh;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-card);
  background: var(--scrim);

  &[data-ratio='9:16'] {
    aspect-ratio: 9 / 16;
  }

  &[data-ratio='4:5'] {
    aspect-ratio: 4 / 5;
  }
}

.versions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  padding: 4px;
}

.version {
  display: flex;
  align-items: center;
  border-radius: 12px;

  &:has(:checked) {
    background: var(--surfaceMuted);
  }

  &:has(input:focus-visible) {
    outline: 2px solid var(--accentText);
  }

  label {
    position: relative;
    display: flex;
    flex: 1;
    align-items: center;
    gap: 12px;
    padding: 8px;
    cursor: pointer;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: inherit;
  }

  .button {
    width: 44px;
    margin-inline-end: 8px;
    padding: 0;
    background: none;
  }
}

.thumbnail {
  display: grid;
  flex: none;
  width: 80px;
  height: 45px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--featured);
  color: var(--accent);
  place-items: center;

  :checked + & {
    outline: 2px solid var(--accent);
    outline-offset: 1px;
  }

  img {
    width: 80px;
    height: 45px;
    object-fit: contain;
  }
}

.version-text {
  display: grid;
  font: 700 var(--font-body) var(--heading);
}

#note-time {
  padding-inline: 12px;
  color: var(--accentText);
  font-variant-numeric: tabular-nums;
}

@media (min-width: 60rem) {
  body {
    padding: 24px 32px;
  }

  main.stack,
  .room-content {
    gap: 16px;
  }

  .room-heading {
    padding: 24px 28px;
  }

  /* The note box takes up the rest of the player's height. */
  #note-form {
    display: flex;
    flex-direction: column;

    .field:has(textarea) {
      flex: 1;
      grid-template-rows: auto 1fr;
    }
  }

  .room-content:has(form) {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }
}
