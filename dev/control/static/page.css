:root {
  color-scheme: light dark;
  --background: light-dark(#fff, #000);
  --text: light-dark(#000, #fff);
  --text-muted: light-dark(#63636b, #a8a8b0);
  --surface: light-dark(#f3f3f4, #1b1b1e);
  --border: light-dark(#d4d4d8, #3a3a40);
  --success: light-dark(#0b7a4b, #3ddc97);
  --danger: light-dark(#c4281c, #ff7a6e);
}

body {
  max-width: 1320px;
  margin: 0 auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

h1,
h2,
p,
dl,
dd {
  margin: 0;
}

h2 {
  font-size: 16px;
}

p,
dt,
label span {
  color: var(--text-muted);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(360px, 100%), 1fr));
  gap: 12px;
  margin-top: 20px;
}

section,
form {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}

label,
dl {
  display: grid;
  grid-template-columns: 9em minmax(0, 1fr);
  align-items: center;
  gap: 8px;
}

section label {
  grid-template-columns: 4em minmax(0, 1fr);
}

input,
select,
button {
  padding: 7px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

button {
  align-self: flex-end;
  padding-inline: 20px;
  border: 0;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
  cursor: pointer;
}

code,
output,
dd {
  max-height: 5.6em;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  font:
    13px/1.4 ui-monospace,
    monospace;
  user-select: all;
}

output {
  color: var(--success);
}

output.error {
  color: var(--danger);
}
