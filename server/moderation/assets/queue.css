header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 32px;
  padding-inline: max(16px, 50% - 35rem);

  nav {
    display: flex;
    gap: min(24px, 4vw);
    overflow-x: auto;
    white-space: nowrap;
  }

  a {
    padding-block: 20px 17px;
    border-bottom: 3px solid transparent;
    color: inherit;
    font: 700 var(--font-body) var(--heading);
    text-decoration: none;
    outline-offset: -2px;
  }

  [aria-current] {
    border-color: var(--accent);
    color: var(--accentText);
  }

  form {
    margin-inline: auto -16px;
  }

  .button.quiet,
  .secondary {
    color: inherit;
  }

  @media (max-width: 52rem) {
    padding-top: 8px;

    nav {
      order: 1;
      width: 100%;
    }

    a {
      padding-block: 12px;
    }

    .secondary {
      display: none;
    }
  }
}

main.stack {
  gap: 16px;
  max-width: 72rem;
  margin: auto;
  padding: 28px 16px;
}

@media (max-width: 30rem) {
  main h1 {
    font: 700 var(--font-title) var(--heading);
  }
}

.warning {
  color: var(--warning);
}

.pill.success {
  color: var(--success);
}

.pill.danger {
  color: var(--danger);
}

.list-heading,
.pills {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.list-heading {
  gap: 12px;
}

.list-empty {
  display: grid;
  gap: 8px;
  padding-block: 72px;
  font: 700 var(--font-headline) var(--heading);
  justify-items: center;

  .icon {
    width: 48px;
    height: 48px;
    color: var(--success);
  }
}

.items {
  padding: 0;
  overflow: hidden;

  li {
    position: relative;
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto minmax(10rem, auto);
    align-items: center;
    gap: 6px 14px;
    padding: 14px 16px;
  }

  li + li {
    border-top: 1px solid var(--border);
  }

  li:has(a:hover, a:active) {
    background: var(--background);
  }

  a {
    color: inherit;
    text-decoration: none;
  }

  /* Makes the whole row the link's target. */
  a::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  time {
    justify-self: end;
  }

  @media (max-width: 52rem) {
    li {
      grid-template-columns: auto minmax(0, 1fr);
    }

    .pills,
    time {
      grid-column: 2;
      justify-self: start;
    }
  }
}

.item-icon {
  display: grid;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--surfaceMuted);
  place-items: center;
}
