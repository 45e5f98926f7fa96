:root {
  color-scheme: dark;
  --bg: #0b0f14;
  --card: #141a22;
  --border: #29333f;
  --outline: #66758a;
  --text: #f2f5f8;
  --muted: #9ba8b8;
  --accent: #35d0ba;
  --danger: #ff8189;
  --on-fill: #06110f;
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 24px 20px 32px;
  background: var(--bg);
  color: var(--muted);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
}

header svg {
  fill: none;
  stroke: var(--accent);
  stroke-width: 3;
  stroke-linecap: round;
}

h1,
h2,
strong,
label {
  color: var(--text);
}

h1 {
  margin: 32px 0 12px;
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.025em;
}

h1 + p {
  color: var(--text);
  font-size: 1.125rem;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.125rem;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li {
  margin-bottom: 8px;
}

a,
li::marker {
  color: var(--accent);
}

form {
  margin: 24px 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

label {
  display: block;
  margin-bottom: 16px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  margin-top: 6px;
  border: 1px solid var(--outline);
  background: var(--bg);
  font-weight: 400;
}

button {
  border: 0;
  background: var(--accent);
  color: var(--on-fill);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  background: var(--danger);
}

[role='alert'] {
  color: var(--danger);
}

footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

footer a {
  padding: 10px 0;
}
