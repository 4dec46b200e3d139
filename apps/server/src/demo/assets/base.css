:root {
  color-scheme: light dark;
  --ground: light-dark(#f5f8fa, #0c1720);
  --card: light-dark(#ffffff, #15242f);
  --text: light-dark(#10212e, #eaf1f6);
  --quiet: light-dark(#4e6272, #9fb2c1);
  --line: light-dark(#d9e2e9, #2a3d4c);
  --action: light-dark(#0b4f7c, #7dbdeb);
  --on-action: light-dark(#ffffff, #0c1720);
  --captain: light-dark(#0b6b63, #62cfc2);
  --accent: #f2a33a;
  --good: light-dark(#17703f, #6fd39a);
  --bad: light-dark(#b3261e, #ff9a90);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--text);
  font:
    1rem / 1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

a {
  color: var(--action);
}

:focus-visible {
  outline: 3px solid var(--action);
  outline-offset: 2px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
}

.badge {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--accent);
  color: #10212e;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.succeeded {
  color: var(--good);
}

.cancelled {
  color: var(--bad);
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  color: var(--action);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    border-color: var(--action);
  }

  &:active {
    opacity: 0.7;
  }

  &.primary {
    border-color: var(--action);
    background: var(--action);
    color: var(--on-action);
  }
}
