.detail {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;

  @media (min-width: 52rem) {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }
}

.decision {
  position: sticky;
  top: 16px;

  .field {
    margin-top: 4px;
    padding-top: 16px;
    border-top: 1px solid var(--border);
  }

  .button.danger {
    background: color-mix(in srgb, currentColor 8%, transparent);
    color: var(--danger);
  }
}

.text-changes {
  line-height: 1.6;
  white-space: pre-line;

  ins,
  del {
    border-radius: 4px;
    background: color-mix(in srgb, currentColor 10%, transparent);
  }

  ins {
    color: var(--success);
  }

  del {
    color: var(--danger);
  }
}

.photo-changes,
.videos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(8.5rem, 45%), 1fr));
  gap: 8px;
  padding: 0;
  list-style: none;
}

.videos {
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
}

/* Nothing is cropped, because the public can open the whole photo. */
.photo-changes img,
.videos video {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 5;
  border-radius: 12px;
  background: var(--surfaceMuted);
  object-fit: contain;
}

.videos video {
  margin-bottom: 4px;
  aspect-ratio: 16 / 9;
  background: var(--scrim);
}

.photo-changes li {
  position: relative;

  &:has(.danger) img {
    opacity: 0.45;
  }

  .pill {
    position: absolute;
    bottom: 8px;
    inset-inline-start: 8px;
    background: var(--surface);
  }
}

.report {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  white-space: pre-line;
}
