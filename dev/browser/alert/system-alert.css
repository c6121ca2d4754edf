/* The system's colours, not the app's, so that it is plain who is asking. */
.system-alert {
  --rule: 1px solid light-dark(#c6c6c8, #48484a);
  color-scheme: light dark;
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: 0;
  background: light-dark(#f2f2f2, #2c2c2e);
  color: light-dark(#000, #fff);
  box-shadow: 0 12px 40px #0004;
  font:
    13px/1.35 system-ui,
    sans-serif;
  text-align: center;
}

.system-alert::backdrop {
  background: #0006;
}

.system-alert h2 {
  margin: 20px 16px 4px;
  font-size: 17px;
  font-weight: 600;
}

.system-alert p {
  margin: 0 16px 20px;
  overflow-wrap: anywhere;
}

.system-alert div {
  display: flex;
  border-top: var(--rule);
}

.system-alert button {
  flex: 1;
  min-height: 44px;
  border: 0;
  background: none;
  color: light-dark(#0062cc, #64b0ff);
  font: inherit;
  font-size: 17px;
  outline-offset: -4px;
  cursor: pointer;
}

.system-alert button:active {
  background: #8883;
}

.system-alert button:last-child {
  font-weight: 600;
}

.system-alert button + button {
  border-left: var(--rule);
}
