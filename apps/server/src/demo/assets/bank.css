main {
  display: grid;
  gap: 16px;
  max-width: 420px;
  margin: 0 auto;
  padding: 24px 16px;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 700;

  & .badge {
    margin-left: auto;
  }
}

h1 {
  font-size: 1.125rem;
}

.amount {
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1.1;
}

label {
  display: grid;
  align-content: start;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--quiet);
  border-radius: 12px;
  background: var(--ground);
  color: inherit;
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 400;

  &[aria-invalid="true"] {
    border: 2px solid var(--bad);
  }
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.primary {
  min-height: 52px;
}

.outcome {
  justify-items: center;
  padding: 32px 20px;
  text-align: center;
}
