/* Rota's colours and controls, applied over the Tabler style sheet that SQLAdmin ships. */

:root {
  color-scheme: light dark;
  --navy: #0a2a43;
  --accent: #efd49a;
  --on-gradient: #ffffff;
  --gradient: linear-gradient(light-dark(#0a2a43, #07192a), light-dark(#11577a, #0d3f5a));
  --primary: light-dark(var(--navy), var(--accent));
  --on-primary: light-dark(#ffffff, var(--navy));
  --link: light-dark(#11577a, #7cc4e8);
  --background: light-dark(#f6f4ee, #0b141c);
  --surface: light-dark(#ffffff, #15222d);
  --text: light-dark(#12222e, #eaf0f4);
  --muted: light-dark(#566673, #9fb0bc);
  --success: light-dark(#17663f, #7ad6a3);
  --warning: light-dark(#7d5400, #efc56b);
  --danger: light-dark(#a8321f, #ff9c8a);
  --border: color-mix(in srgb, var(--muted) 45%, transparent);
  --divider: color-mix(in srgb, var(--muted) 18%, transparent);
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 15px/1.5 Manrope,
    system-ui,
    sans-serif;
}
h1,
h2,
p,
dl,
dd,
pre {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  font-weight: 800;
}
h2 {
  font-size: 18px;
  font-weight: 800;
}
a,
a:hover {
  color: var(--link);
}
pre {
  padding: 16px;
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font-size: 13px;
  white-space: pre-wrap;
}
progress {
  width: 100%;
  accent-color: var(--link);
}
.muted {
  color: var(--muted);
}
.panel {
  padding: 24px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  box-shadow: 0 2px 8px rgb(0 0 0 / 5%);
}

.btn,
.btn:hover,
.btn:focus-visible,
.btn:first-child:active,
:not(.btn-check) + .btn:active {
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid var(--button-border, var(--border));
  border-radius: 22px;
  background: var(--button-background, var(--surface));
  color: var(--button-text, var(--text));
  box-shadow: none;
  font: inherit;
  font-weight: 700;
}
.btn:hover {
  opacity: 0.85;
}
.btn-primary,
.btn[aria-current] {
  --button-background: var(--primary);
  --button-border: var(--primary);
  --button-text: var(--on-primary);
}
.btn-danger {
  --button-border: var(--danger);
  --button-text: var(--danger);
}

.form-label,
.checkbox {
  font-size: 15px;
  font-weight: 700;
}
.form-control,
.form-control:focus,
.form-select {
  min-height: 44px;
  border-color: var(--border);
  border-radius: 14px;
  background-color: var(--surface);
  color: inherit;
  box-shadow: none;
  font: inherit;
}
.form-control::placeholder {
  color: var(--muted);
}
.form-control::file-selector-button {
  min-height: 44px;
  background: var(--divider);
  color: inherit;
}
.form-control[aria-invalid='true'] {
  border-color: var(--danger);
}
:is(.btn, .form-control, .form-select):focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
}
.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.field-hint,
.field-error {
  margin-top: 4px;
  color: var(--muted);
  font-size: 13px;
}
.field-error {
  color: var(--danger);
  font-weight: 700;
}

.notice,
.status-chip,
.icon-badge {
  --tone: var(--link);
  background: color-mix(in srgb, var(--tone) 12%, var(--surface));
  color: var(--tone);
}
.notice {
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 700;
}
.status-chip {
  padding: 4px 12px;
  border-radius: 16px;
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}
.icon-badge {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 14px;
  font-size: 24px;
}
.notice,
[data-status='Approved'],
[data-status='Resolved'],
[data-status='Imported'] {
  --tone: var(--success);
}
[data-status='Pending'],
[data-status='Open'],
[data-status='Ready to apply'],
[data-status='Needs confirmation'] {
  --tone: var(--warning);
}
.notice-danger,
[data-status='Rejected'],
[data-status='Suspended'],
[data-status='Failed'] {
  --tone: var(--danger);
}
