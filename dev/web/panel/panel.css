aside {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 380px;
  flex-direction: column;
  gap: 14px;
  height: 100vh;
  padding-top: 18px;
  background: var(--panel);
}

aside > * {
  margin: 0 18px;
}

aside header {
  display: flex;
  align-items: center;
  gap: 12px;
}

aside header img {
  width: 40px;
}

h1 {
  font: 18px/1.2 Figtree-ExtraBold;
}

h2 {
  margin: 14px 2px 6px;
  font-size: 13px;
}

h2,
aside header p,
.note,
.row small {
  color: var(--text-secondary);
}

section:first-child h2 {
  margin-top: 0;
}

[role='tablist'] {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--muted);
}

[role='tab'] {
  flex: 1;
  height: 32px;
  border-radius: 9px;
  color: var(--text-secondary);
  font-family: Figtree-SemiBold;
}

[role='tab'][aria-selected='true'] {
  background: var(--surface);
  color: var(--text);
}

[role='tabpanel'] {
  margin: 0;
  padding: 0 18px 18px;
  overflow-y: auto;
}

.actions,
.choices {
  display: flex;
  gap: 6px;
}

.actions button {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 40px;
  border-radius: 12px;
  background: var(--container);
  color: var(--on-container);
  font-family: Figtree-SemiBold;
}

.choices {
  padding-bottom: 10px;
}

.choices .chip {
  flex: 1;
}

.card {
  padding: 0 12px;
  border-radius: 14px;
  background: var(--surface);
}

.row,
.notification {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 42px;
}

.card > :is(.row, .notification):not(:first-child) {
  border-top: 1px solid var(--muted);
}

.row > [aria-hidden] {
  color: var(--on-container);
}

.row-label {
  flex: 1;
  margin-left: 4px;
}

.row small {
  display: block;
  font-size: 11px;
  line-height: 1.1;
}

.avatar {
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--muted);
  line-height: 28px;
  text-align: center;
  text-transform: uppercase;
}

.chip,
select {
  height: 28px;
  padding: 0 9px;
  border-radius: 14px;
  font: 12.5px Figtree-SemiBold;
  white-space: nowrap;
}

.chip {
  background: var(--container);
  color: var(--on-container);
}

.chip.is-muted,
select {
  background: var(--muted);
  color: var(--text);
}

select {
  width: 108px;
  border-right: 6px solid transparent;
}

.chip[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

button:enabled:active {
  opacity: 0.7;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #ffffff 8.5px, transparent 9.5px) 0 / 24px
    no-repeat #958a85;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: 16px;
}

.notification > button:first-child {
  flex: 1;
  padding: 0;
  text-align: left;
}

.card .notification {
  padding: 8px 0;
}

.notification strong {
  display: block;
}

.note {
  margin: 12px 2px 0;
  font-size: 12px;
}
