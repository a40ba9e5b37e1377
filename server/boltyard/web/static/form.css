.form {
  --danger: #ff7a8e;
  display: grid;
  gap: 18px;
  width: 100%;
  max-width: 480px;
  margin-inline: auto;
  padding: 24px var(--margin);
  color: var(--secondary);
}

.form h1 {
  margin-bottom: -8px;
  color: var(--primary);
  font-size: 1.875rem;
}

.form ul {
  display: grid;
  gap: 8px;
  padding: 16px 16px 16px 34px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  font-size: 0.9375rem;
}

.form label {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 800;
}

.form input {
  min-width: 0;
  min-height: 52px;
  padding-inline: 14px;
  border: 1px solid rgb(255 255 255 / 14%);
  border-radius: 14px;
  background: var(--surface);
  color: var(--primary);
  font:
    500 1rem Manrope,
    sans-serif;
}

.form .error {
  color: var(--danger);
  font-size: 0.875rem;
}

.form .danger {
  border: 0;
  background: rgb(255 122 142 / 14%);
  color: var(--danger);
  cursor: pointer;
  font-family: inherit;
  font-size: 1rem;
}

.form .help {
  font-size: 0.8125rem;
}

.form a {
  text-decoration: underline;
}
