html:has(#viewer[open]) {
  overflow: hidden;
}

#viewer {
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 0;
  border: 0;
  border-radius: 0;
  background: var(--scrim);
  color: var(--onScrim);

  &[open] {
    display: grid;
    grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  }

  .button {
    width: 44px;
    margin: 12px;
    padding: 0;
    border-radius: 50%;
    background: color-mix(in srgb, var(--onScrim) 14%, transparent);
    color: inherit;
    justify-self: end;
  }
}

#viewer-slides {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
  outline-offset: -2px;

  img {
    flex: none;
    width: 100%;
    height: 100%;
    object-fit: contain;
    scroll-snap-align: center;
    scroll-snap-stop: always;
  }
}

.viewer-controls {
  display: flex;
  align-items: center;
  justify-content: center;
  font-variant-numeric: tabular-nums;
}
