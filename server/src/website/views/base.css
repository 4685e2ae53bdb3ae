* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.55 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
.serif {
  font-family: Fraunces, Georgia, serif;
  font-weight: 400;
  letter-spacing: -0.02em;
  line-height: 1.12;
}
a {
  color: inherit;
  text-underline-offset: 0.2em;
}
ul {
  list-style: none;
  padding: 0;
}
img {
  display: block;
  width: 100%;
  height: auto;
}
svg {
  width: 1.25rem;
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}
small,
.soft {
  color: var(--softText);
}
small {
  display: block;
  font-size: 0.875rem;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 3px;
}
a:active,
button:active,
.button:hover {
  opacity: 0.85;
}
header,
footer {
  --accent: var(--onHero);
  --onAccent: var(--hero);
  background: var(--hero);
  color: var(--onHero);
}
.container {
  width: min(100% - 2.5rem, var(--width, 68rem));
  margin-inline: auto;
}
.preview {
  padding: 0.5rem;
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  text-align: center;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 4.5rem;
  padding-block: 0.75rem;
  font-size: 1.3rem;
  text-decoration: none;
}
.brand img {
  width: auto;
  max-width: 6rem;
  height: 2.75rem;
  object-fit: contain;
  border-radius: 0.75rem;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3.375rem;
  padding: 0.5rem 2rem;
  border: 0;
  border-radius: 2rem;
  background: var(--accent);
  color: var(--onAccent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.menu li > * {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-block: 1rem;
  border-top: 1px solid var(--line);
  text-decoration: none;
}
.menu div div,
.menu a div {
  flex: 1;
}
.menu b {
  font-weight: 600;
}
.menu .serif {
  font-size: 1.3rem;
}
.menu svg,
.menu a:hover {
  color: var(--accent);
}
