body {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100dvh;
}

.portfolio,
footer {
  width: 100%;
  max-width: 76rem;
  margin-inline: auto;
  padding: 24px 16px 0;
}

footer {
  padding-bottom: 24px;

  > .button {
    margin-inline-end: -16px;
  }
}

.photo {
  position: relative;
  display: block;
  overflow: hidden;
  background: var(--surfaceMuted);
  cursor: zoom-in;

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
    /* Faces are usually above the centre. */
    object-position: 50% 25%;
  }
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);

  .photo {
    width: 100%;
    max-height: 70vh;
    aspect-ratio: 4 / 5;
  }
}

.introduction {
  display: grid;
  gap: 20px;
  align-content: center;
  max-width: 44rem;
  padding: 28px 20px 32px;

  &:only-child {
    min-height: 70vh;
    margin-inline: auto;
    width: 100%;
    grid-column: 1 / -1;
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

.portfolio h2 {
  margin-bottom: 16px;
  font: 700 var(--font-title) var(--heading);
}

/* Justified rows: each photo keeps its position, and a row stretches to the full width. */
.gallery {
  --row-height: min(56vw, 24rem);
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  .photo {
    flex: 4 1 calc(var(--row-height) * 0.68);
    max-width: calc(var(--row-height) * 0.84);
    height: var(--row-height);
    border-radius: 12px;
  }

  [data-orientation='landscape'] {
    flex: 8 1 calc(var(--row-height) * 1.35);
    max-width: calc(var(--row-height) * 2.2);
  }
}

@media (min-width: 48rem) {
  .hero {
    grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
    align-items: center;
    gap: 5vw;
    padding: 56px max(32px, 50% - 36rem);

    .photo {
      max-height: none;
      border-radius: var(--radius-sheet);
    }
  }

  .introduction {
    gap: 28px;
    padding: 0;
  }

  .portfolio,
  footer {
    padding: 48px 32px 0;
  }

  footer {
    padding-bottom: 32px;
  }

  .gallery {
    gap: 16px;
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
