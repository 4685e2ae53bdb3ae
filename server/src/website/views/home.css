.bar {
  display: flex;
  justify-content: space-between;
  gap: 2rem;
}
nav {
  display: none;
}
.hero {
  display: grid;
  gap: 2.25rem;
  padding-top: 1.25rem;
}
.intro {
  display: grid;
  gap: 1.25rem;
}
h1 {
  font-size: clamp(2.25rem, 10.5vw, 4.5rem);
  line-height: 1.04;
  text-wrap: balance;
}
.contacts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.contacts a {
  flex: 1;
  display: grid;
  place-items: center;
  gap: 0.25rem;
  padding: 0.7rem 0.25rem 0.55rem;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 1rem;
  font-size: 0.8125rem;
  text-decoration: none;
  white-space: nowrap;
}
.arch {
  border-radius: 20rem 20rem 0 0;
  object-fit: cover;
}
.monogram {
  width: 100%;
  aspect-ratio: 10 / 7;
  fill: currentColor;
  stroke: none;
  font-size: 104px;
  text-anchor: middle;
}
section {
  padding-block: clamp(3rem, 8vw, 6rem);
}
h2 {
  margin-bottom: 1.5rem;
  font-size: clamp(2rem, 5vw, 2.75rem);
}
section:nth-of-type(even) {
  background: var(--surface);
}
.gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 0.625rem;
}
.gallery li {
  flex: 1 40%;
}
.gallery img {
  border-radius: 0.75rem;
  background: var(--line);
}
.about {
  font-size: clamp(1.2rem, 2.4vw, 1.5rem);
  letter-spacing: 0;
  line-height: 1.5;
}
.about,
address {
  font-style: normal;
  white-space: pre-line;
}
dl div,
.location {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 1rem;
  padding-block: 0.625rem;
  border-top: 1px solid var(--line);
}
.location {
  padding-top: 1.5rem;
}
.location a {
  flex: none;
  padding-block: 0.625rem;
  color: var(--accent);
  font-weight: 600;
}
footer {
  display: grid;
  justify-items: center;
  gap: 1.5rem;
  padding: clamp(3.5rem, 8vw, 5rem) 1.25rem;
  text-align: center;
}
footer p {
  font-size: clamp(1.75rem, 4vw, 2.5rem);
}
@media (min-width: 50rem) {
  nav {
    display: flex;
    flex: none;
    align-items: center;
    gap: 2rem;
  }
  nav a {
    padding-block: 0.625rem;
    text-decoration: none;
  }
  .hero {
    grid-template-columns: 7fr 5fr;
    align-items: end;
    gap: 4rem;
  }
  .intro {
    align-self: center;
    gap: 1.5rem;
    padding-block: 2rem 4.5rem;
  }
  .intro .button,
  .contacts {
    max-width: 23rem;
  }
  .monogram {
    aspect-ratio: 1;
  }
  .columns {
    display: grid;
    grid-template-columns: 4fr 7fr;
    gap: 2rem;
  }
  .gallery {
    gap: 1rem;
  }
  .gallery li {
    flex: 0 calc((100% - 2rem) / 3);
  }
  .gallery:has(li:nth-child(4n):last-child) li {
    flex-basis: calc((100% - 3rem) / 4);
  }
}
