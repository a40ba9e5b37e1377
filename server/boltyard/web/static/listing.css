.gallery {
  display: flex;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.gallery a {
  position: relative;
  flex: 0 0 100%;
  overflow: hidden;
  aspect-ratio: 4 / 3;
  background: var(--surface);
  scroll-snap-align: start;
}

.gallery img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.counter {
  position: absolute;
  right: 14px;
  bottom: 14px;
  padding: 4px 10px;
  border-radius: 14px;
  background: var(--scrim);
  color: var(--primary);
  font: 700 0.75rem / 1.5 var(--figure-font);
}

.details {
  display: flex;
  flex-direction: column;
  gap: 18px;
  min-width: 0;
  padding: 18px var(--margin) 0;
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 10px;
  font: 700 1.875rem / 1.25 var(--figure-font);
  letter-spacing: -0.04em;
}

.price.free {
  color: var(--success);
}

.details h1 {
  margin-block: 6px;
  font-size: 1.375rem;
}

.area {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--secondary);
  font-size: 0.875rem;
}

/* The gaps show the background as the lines between the cells. */
.specifications {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  overflow: hidden;
  border: 1px solid var(--surface-elevated);
  border-radius: 18px;
  background: var(--surface-elevated);
}

.specifications div {
  flex: 1 1 30%;
  padding: 12px;
  background: var(--surface);
}

.specifications dt {
  color: var(--tertiary);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.09em;
  text-transform: uppercase;
}

.specifications dd {
  margin-top: 2px;
  font: 700 0.8125rem / 1.5 var(--figure-font);
  letter-spacing: -0.03em;
}

.description {
  color: var(--secondary);
  white-space: pre-line;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  list-style: none;
}

.tags li {
  padding: 6px 13px;
  border: 1px solid var(--border);
  border-radius: 17px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 0.8125rem;
}

.seller {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 0.8125rem;
}

.seller strong {
  display: block;
  color: var(--primary);
  font-size: 0.9375rem;
  font-weight: 800;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--avatar);
  color: var(--on-avatar);
  font-size: 1.125rem;
  font-weight: 800;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  background: var(--background);
  box-shadow: 0 -12px 12px var(--background);
}

.action-bar p {
  margin-top: 8px;
  color: var(--tertiary);
  font-size: 0.8125rem;
  text-align: center;
}

@media (min-width: 860px) {
  .listing {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 400px;
    align-items: start;
    gap: 40px;
    padding-inline: var(--margin);
  }

  .gallery {
    flex-wrap: wrap;
    gap: 12px;
    overflow: visible;
  }

  .gallery a {
    flex: 1 1 30%;
    border-radius: 14px;
  }

  .gallery a:first-child {
    flex-basis: 100%;
    border-radius: 22px;
  }

  .counter {
    display: none;
  }

  .details {
    padding: 0;
  }

  .price {
    font-size: 2.5rem;
  }

  .details h1 {
    font-size: 1.75rem;
  }
}
