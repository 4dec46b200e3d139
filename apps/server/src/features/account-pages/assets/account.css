/* On top of the shared links' page.css. */
main,
form,
section,
label {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
}
label {
  gap: 4px;
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
ul,
ol {
  display: grid;
  gap: 8px;
  padding-left: 22px;
}
a {
  color: var(--action);
}
input {
  padding: 12px;
  border: 1px solid var(--quiet);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 400;
}
::placeholder {
  color: var(--quiet);
}
.main {
  border: 0;
  background: var(--action);
  color: var(--on-action);
}
button.button {
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.6;
}
code {
  font-size: 1rem;
  letter-spacing: 0;
}
#problem {
  margin: 0;
}
[hidden],
#problem:empty {
  display: none;
}
