/** Inlined, so that the form is one request on a weak signal. The colors are the app's tokens. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #ffffff; --foreground: #0a0a0a; --muted-foreground: #525252;
  --primary: #171717; --primary-foreground: #fafafa;
  --muted: #f5f5f5; --border: #e5e5e5; --input: #737373;
  --success: #166534; --success-tint: #e8f0eb; --destructive: #991b1b; --destructive-tint: #f5e8e8;
  --brand: #b4432b;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212; --foreground: #fafafa; --muted-foreground: #b8b8b8;
    --primary: #f5f5f5; --primary-foreground: #171717;
    --muted: #2a2a2a; --border: #333333; --input: #808080;
    --success: #4ade80; --success-tint: #1a3123; --destructive: #fca5a5; --destructive-tint: #352828;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 34rem; margin: 0 auto; padding: 0 1.25rem 2rem;
  background: var(--background); color: var(--foreground);
  font: 1rem/1.45 -apple-system, Roboto, "Segoe UI", Arial, sans-serif; overflow-wrap: anywhere;
}
small { display: block; color: var(--muted-foreground); font-size: .875rem; }
:focus-visible { outline: 2px solid var(--foreground); outline-offset: 1px; }

header { display: flex; align-items: center; gap: .75rem; padding: 1rem 0; border-bottom: 1px solid var(--border); }
header strong { font-size: 1.125rem; }
.logo { height: 3rem; max-width: 9rem; object-fit: contain; border-radius: 10px; background: #ffffff; }
.monogram {
  display: grid; flex: none; place-items: center; width: 3rem; height: 3rem; border-radius: 10px;
  background: var(--brand); color: #ffffff; font-size: 1.5rem; font-weight: 700;
}
h1 { margin-top: 1.5rem; font-size: 1.75rem; line-height: 1.2; letter-spacing: -.02em; }
.lead { margin-top: .375rem; color: var(--muted-foreground); }
footer { margin-top: 1rem; color: var(--muted-foreground); text-align: center; }
footer a { display: inline-block; padding: .75rem 0; color: var(--foreground); font-weight: 600; }

form { display: flex; flex-direction: column; gap: 1rem; margin-top: 1.5rem; }
.field { display: flex; flex-direction: column; gap: .375rem; }
.field label { display: flex; justify-content: space-between; font-size: .875rem; font-weight: 600; }
.field label span { color: var(--muted-foreground); font-weight: 400; }
.field input, textarea {
  width: 100%; min-height: 3.5rem; padding: .9375rem 1rem; border: 1px solid var(--input); border-radius: 14px;
  background: none; color: inherit; font: inherit; resize: vertical;
}
::placeholder { color: var(--muted-foreground); }
.field [type="file"] { padding: .5rem; border-style: dashed; color: var(--muted-foreground); }
::file-selector-button {
  min-height: 3rem; margin-right: .75rem; padding: 0 1rem; border: 0; border-radius: 10px;
  background: var(--muted); color: var(--foreground); font: inherit; font-weight: 600;
}
.field [aria-invalid] { border: 2px solid var(--destructive); }
.error { color: var(--destructive); font-size: .875rem; font-weight: 500; }
.alert { margin-top: 1rem; padding: .75rem 1rem; border-radius: 10px; background: var(--destructive-tint); color: var(--destructive); }
.alert strong { display: block; }
.consent { display: flex; gap: .75rem; padding: .875rem 1rem; border-radius: 14px; background: var(--muted); }
.consent input { flex: none; width: 1.5rem; height: 1.5rem; accent-color: var(--primary); }
button {
  min-height: 3.5rem; margin-top: .5rem; border: 0; border-radius: 14px; cursor: pointer;
  background: var(--primary); color: var(--primary-foreground); font: inherit; font-weight: 600;
}
button:active { transform: scale(.97); }

.outcome { padding: 5rem 0 2rem; text-align: center; }
.outcome svg {
  width: 5rem; border-radius: 50%; background: var(--success-tint);
  fill: none; stroke: var(--success); stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round;
}
`
