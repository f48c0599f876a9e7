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

/* Justified rows: widths grow in proportion to the aspect ratios, so a row fills the page at one height. */
.gallery {
  --portrait-width: min(36vw, 16rem);
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 8px;

  .photo {
    flex: 1 1 var(--portrait-width);
    max-width: 26rem;
    aspect-ratio: 4 / 5;
    border-radius: 12px;
  }

  [data-orientation='landscape'] {
    flex: 2 1 calc(var(--portrait-width) * 2);
    max-width: 52rem;
    aspect-ratio: 8 / 5;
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
