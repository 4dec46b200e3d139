header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--line);
  background: var(--card);

  & nav {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-left: auto;
  }
}

h1 {
  font-size: 1.25rem;
}

h2 {
  font-size: 1rem;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
}

.phone {
  display: grid;
  flex: 0 1 390px;
  gap: 8px;
  min-width: 0;

  & iframe {
    width: 100%;
    height: clamp(600px, 100vh - 140px, 844px);
    border: 8px solid light-dark(#10212e, #2a3d4c);
    border-radius: 32px;
    background: var(--ground);
    box-shadow: 0 16px 40px #10212e33;
  }

  & h2 {
    color: var(--action);
  }

  &.captain h2 {
    color: var(--captain);
  }
}

.controls {
  display: grid;
  flex: 1 1 340px;
  gap: 12px;
  min-width: 0;
  max-width: 520px;

  & .card {
    gap: 8px;
    padding: 16px;
  }
}

@media (width >= 1240px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}

@media (width < 480px) {
  header,
  main {
    padding-inline: 8px;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.figure {
  font-size: 1.5rem;
  font-weight: 700;
}

.copyable {
  font-weight: 600;
  white-space: nowrap;
  user-select: all;
}

ul {
  padding: 0;
  list-style: none;
}

li {
  padding: 6px 0;
  border-top: 1px solid var(--line);

  & a {
    display: inline-block;
    min-height: 24px;
  }
}

[role="alert"] {
  flex-basis: 100%;
  color: var(--bad);
  font-weight: 600;
}
