:root {
  --background: #f3f2ee;
  --surface: #ffffff;
  --separator: #e2e1db;
  --text: #171c1a;
  --text-secondary: #5c635f;
  --accent: #14604f;
  --accent-soft: #dcebe4;
  --connector: #c3c6c0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1211;
    --surface: #1c201e;
    --separator: #303532;
    --text: #f2f3f0;
    --text-secondary: #a5ada8;
    --accent: #7fd1b7;
    --accent-soft: #1a3930;
    --connector: #7c847f;
  }
}

body {
  max-width: 41rem;
  margin: 0 auto;
  padding: 0 1.25rem;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.6 Inter, -apple-system, Roboto, system-ui, sans-serif;
  overflow-wrap: break-word;
}

a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

header {
  padding: 1rem 0;
}

header a {
  display: flex;
  align-items: center;
  min-height: 44px;
  text-decoration: none;
}

.brand {
  gap: 0.625rem;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
}

nav a {
  padding: 0 0.875rem;
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
}

nav a[aria-current],
nav a:hover {
  background: var(--accent-soft);
}

h1 {
  margin: 2rem 0 0.75rem;
  font-size: 2.125rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 2.5rem 0 0.5rem;
  font-size: 1.25rem;
  line-height: 1.3;
}

p {
  margin: 0.75rem 0;
}

.lead {
  color: var(--text-secondary);
  font-size: 1.125rem;
}

.summary {
  margin-top: 1.75rem;
  padding: 1.25rem;
  border-radius: 18px;
  background: var(--accent-soft);
}

.summary h2 {
  margin-top: 0;
  color: var(--accent);
  font-size: 1rem;
}

.summary ul {
  display: grid;
  gap: 0.375rem;
  margin: 0;
  padding-left: 1.125rem;
}

.summary ::marker {
  color: var(--accent);
}

dl,
table {
  margin: 1rem 0;
  border-radius: 16px;
  background: var(--surface);
}

dl {
  padding: 0 1.25rem;
}

dt {
  padding-top: 0.875rem;
  font-weight: 600;
}

dd {
  margin: 0;
  padding-bottom: 0.875rem;
  color: var(--text-secondary);
}

dd + dt,
tbody tr {
  border-top: 1px solid var(--separator);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 0.75rem 0.5rem;
  text-align: left;
}

td {
  white-space: nowrap;
}

tr > :first-child {
  padding-left: 1rem;
}

th {
  font-weight: 600;
}

footer {
  margin-top: 3rem;
  padding: 1.5rem 0 3rem;
  border-top: 2px dashed var(--connector);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
