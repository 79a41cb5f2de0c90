/** The colours, radii and sizes of the app's theme. */
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --background: #F3F4F6; --card: #FFFFFF; --text: #111418; --muted: #5F6773;
  --accent: #1668E3; --danger: #D12B2B;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0F1114; --card: #1C1F24; --text: #F5F6F8; --muted: #9AA3AF;
    --accent: #5E9BF2; --danger: #F87171;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100vh; padding: 12vh 16px 32px; background: var(--background); color: var(--text);
  font: 16px/1.45 Inter, system-ui, sans-serif; word-break: keep-all;
}
main { max-width: 400px; margin: 0 auto; }
header { display: flex; align-items: center; gap: 10px; margin: 0 4px 20px; font-size: 19px; font-weight: 700; }
section { padding: 28px 24px 24px; border-radius: 20px; background: var(--card); }
h1 { margin-bottom: 8px; font-size: 24px; line-height: 1.25; letter-spacing: -0.02em; }
p { color: var(--muted); }
label { display: block; margin: 20px 0 6px; font-size: 14px; font-weight: 600; }
input {
  width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--muted); border-radius: 16px;
  background: none; color: inherit; font: inherit;
}
input[aria-invalid] { border-color: var(--danger); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
.hint, .error { margin-top: 6px; font-size: 13px; }
.error { color: var(--danger); }
.button {
  display: grid; place-items: center; width: 100%; min-height: 52px; margin-top: 24px; border: 0;
  border-radius: 16px; background: #1668E3; color: #FFFFFF; font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.8; }
`;
