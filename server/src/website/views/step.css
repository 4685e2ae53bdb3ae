body {
  --width: 34rem;
}
main,
form {
  display: grid;
  grid-template-columns: 100%;
  gap: 1.25rem;
}
main {
  padding-block: 2rem 4rem;
}
h1 {
  font-size: 2.125rem;
}
h2 {
  font-size: 1.3rem;
}
.summary,
.pager {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}
.summary {
  padding: 1rem 1.25rem;
  border-radius: 1rem;
  background: var(--surface);
}
.summary div,
.pager h2 {
  flex: 1;
}
.summary div {
  text-wrap: balance;
}
.link {
  padding-block: 0.625rem;
  color: var(--accent);
  font-weight: 600;
}
.pager a,
.days li > *,
.times a {
  display: grid;
  place-content: center;
  min-height: 3rem;
  border: 1px solid var(--line);
  border-radius: 0.75rem;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
}
.pager a {
  width: 3rem;
  border-radius: 50%;
}
.pager a:not([href]) {
  opacity: 0.3;
}
.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 0.25rem;
}
.days li > * {
  padding-block: 0.5rem;
  font-size: 0.8125rem;
}
.days b {
  font-size: 1.3rem;
}
.days li > span {
  border-color: transparent;
  color: var(--softText);
}
.days span b {
  text-decoration: line-through 1px;
}
.days [aria-current] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}
.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(6.25rem, 30%), 1fr));
  gap: 0.5rem;
  margin-top: 0.5rem;
  font-size: 1rem;
  font-weight: 600;
}
.times a {
  color: var(--accent);
}
.times a:hover,
.days a:hover {
  border-color: var(--accent);
}
label {
  display: block;
  margin-bottom: 0.25rem;
  font-size: 0.9375rem;
  font-weight: 600;
}
input,
select,
textarea {
  display: block;
  width: 100%;
  min-height: 3.25rem;
  padding: 0.75rem;
  border: 1px solid var(--softText);
  border-radius: 0.75rem;
  background: var(--background);
  color: inherit;
  font: inherit;
  resize: vertical;
}
form small {
  margin-top: 0.25rem;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
}
[aria-invalid] {
  border: 2px solid var(--error);
}
.error {
  color: var(--error);
  font-weight: 600;
}
.check {
  width: 4rem;
  padding: 1rem;
  border-radius: 50%;
  background: var(--accent);
  color: var(--onAccent);
}
