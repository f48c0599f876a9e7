body {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
}

main {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
}

.gallery,
footer {
  width: 100%;
  max-width: 76rem;
  margin-inline: auto;
  padding: 16px 16px 0;
}

footer {
  padding-bottom: 16px;

  > .button {
    margin-inline-end: -16px;
  }
}

.photo {
  display: block;
  min-width: 0;
  overflow: hidden;
  background: var(--surfaceMuted);
  cursor: zoom-in;

  img {
    display: block;
    max-width: 100%;
    height: auto;
    min-height: 100%;
    object-fit: cover;
  }
}

.hero {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
}

.introduction {
  display: grid;
  gap: 20px;
  align-content: center;
  max-width: 44rem;
  padding: 28px 20px 32px;

  &:only-child {
    margin-inline: auto;
    width: 100%;
    grid-area: 1 / 1 / -1 / -1;
  }

  h1 {
    font-size: clamp(2.25rem, 5.5vw, 4.5rem);
    line-height: 1.08;
    letter-spacing: -0.035em;
  }

  h1::after {
    content: '';
    display: block;
    width: 48px;
    height: 3px;
    margin-top: 20px;
    background: var(--accent);
  }
}

.bio {
  font-size: 1.0625rem;
  line-height: 1.6;
  white-space: pre-line;
  unicode-bidi: plaintext;
}

.skills {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;

  li {
    padding: 5px 14px;
    border: 1px solid color-mix(in srgb, var(--accent) 45%, transparent);
    border-radius: 18px;
    color: var(--accentText);
  }
}

.gallery,
.wide-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.narrow-row {
  display: flex;
  justify-content: center;
  gap: 8px;

  .photo {
    border-radius: 12px;
  }
}

@media (width < 48rem) and (orientation: portrait) {
  /* The only crop, which keeps the name on the first screen. Faces are usually above the centre. */
  .hero img {
    width: 100%;
    max-height: min(125vw, 70vh);
    object-position: 50% 25%;
  }
}

/* A short window, such as a phone on its side, would crop the cover to a strip. */
@media (min-width: 48rem), (orientation: landscape) {
  .hero {
    grid-template: auto / minmax(0, 5fr) minmax(0, 6fr);
    align-items: center;
    gap: 5vw;
    padding: min(56px, 5vw) max(32px, 50% - 36rem);

    &:has([data-orientation='landscape']) {
      grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
    }

    .photo {
      justify-self: center;
      border-radius: var(--radius-sheet);
    }
  }

  .introduction {
    gap: 28px;
    padding: 0;
  }
}

@media (min-width: 48rem) {
  .gallery {
    gap: 16px;
    padding: 56px 32px 0;
  }

  .wide-row {
    display: flex;
    justify-content: center;
    gap: 16px;
  }

  .narrow-row {
    display: contents;
  }

  footer {
    padding: 24px 32px;
  }
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .photo img {
    transition: transform var(--duration);
  }

  .photo:hover img {
    transform: scale(1.02);
  }
}
