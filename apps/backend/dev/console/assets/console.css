@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("/fonts/400Regular/Inter_400Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("/fonts/600SemiBold/Inter_600SemiBold.ttf");
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #121212);
  --drawer: light-dark(#fafafa, #171717);
  --foreground: light-dark(#0a0a0a, #fafafa);
  --muted-foreground: light-dark(#525252, #b8b8b8);
  --muted: light-dark(#f5f5f5, #2a2a2a);
  --border: light-dark(#e5e5e5, #333333);
  --input: light-dark(#737373, #808080);
  --success: light-dark(#166534, #4ade80);
  --warning: light-dark(#92400e, #fbbf24);
  --destructive: light-dark(#991b1b, #fca5a5);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  grid-template-columns: 248px 1fr;
  min-height: 100vh;
  background: var(--background);
  color: var(--foreground);
  font:
    15px/22px Inter,
    sans-serif;
}
h1 {
  font-size: 24px;
  line-height: 32px;
  font-weight: 600;
}
h2,
h3,
legend {
  padding: 0;
  font-size: 15px;
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
p,
time,
dt {
  color: var(--muted-foreground);
}

nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 20px 12px;
  border-right: 1px solid var(--border);
  background: var(--drawer);
}
nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 10px;
}
nav a:hover,
nav a[aria-current] {
  background: var(--border);
}
nav a[aria-current] {
  font-weight: 600;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 12px 20px;
  color: var(--foreground);
  font-size: 17px;
  font-weight: 600;
}
.note {
  padding: 20px 12px 0;
  font-size: 13px;
  line-height: 18px;
}

main {
  min-width: 0;
  max-width: 1160px;
  padding: 24px 32px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 32px;
  margin-top: 28px;
}
.columns:not(:has(#log)) {
  grid-template-columns: minmax(0, 480px);
}

#log > h2 {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--border);
}
.empty {
  padding: 64px 16px;
  text-align: center;
}
article {
  padding: 16px 0;
  border-bottom: 1px solid var(--border);
  overflow-wrap: anywhere;
}
.entry-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
time {
  margin-left: auto;
  font-size: 13px;
}
pre {
  max-height: 240px;
  margin-top: 10px;
  padding: 12px;
  overflow: auto;
  border-radius: 10px;
  background: var(--muted);
  font:
    13px/18px ui-monospace,
    monospace;
  white-space: pre-wrap;
}

.badge {
  padding: 1px 8px;
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
}
.destructive,
output {
  color: var(--destructive);
}

aside {
  display: grid;
  gap: 16px;
}
form,
dl {
  display: grid;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
}
fieldset {
  padding: 0;
  border: 0;
}
legend {
  padding-bottom: 4px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--foreground);
}
.field {
  display: grid;
  gap: 4px;
  margin-top: 12px;
  font-size: 14px;
}
.field > * {
  width: 100%;
  min-height: 40px;
  padding: 8px 10px;
  border: 1px solid var(--input);
  border-radius: 10px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
output:not(:empty) {
  margin-top: 12px;
}
button,
.button {
  display: inline-block;
  margin-top: 12px;
  border-radius: 10px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button {
  padding: 10px 16px;
  border: 0;
  background: var(--foreground);
  color: var(--background);
}
.button {
  margin-right: 8px;
  padding: 6px 12px;
  border: 1px solid var(--input);
  font-size: 14px;
}
dt {
  font-size: 13px;
}
dd {
  overflow-wrap: anywhere;
}
dd + dt {
  margin-top: 10px;
}

@media (max-width: 900px) {
  body,
  .columns {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
  }
  nav {
    flex-flow: row wrap;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .brand {
    width: 100%;
  }
  .note {
    display: none;
  }
  main {
    padding: 24px 16px;
  }
}
