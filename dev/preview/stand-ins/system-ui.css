.system-dialog,
.system-banner {
  --accent: light-dark(#0a60c8, #7ab8ff);
  --fill: light-dark(#ebebf0, #3d3d41);
  box-sizing: border-box;
  border: 0;
  border-radius: 22px;
  background: light-dark(#fff, #2a2a2d);
  box-shadow: 0 12px 40px #0004;
  color: light-dark(#111, #f4f4f4);
  color-scheme: light dark;
  font:
    15px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog {
  width: min(320px, 100vw - 32px);
  padding: 20px;

  &::backdrop {
    background: #0006;
  }

  form,
  label {
    display: grid;
    gap: 8px;
  }

  h2 {
    margin: 0 0 4px;
    font-size: 17px;
  }

  p {
    margin: 0 0 8px;
    white-space: pre-line;
  }

  input,
  select,
  button {
    box-sizing: border-box;
    width: 100%;
    min-height: 44px;
    padding: 8px 14px;
    border: 0;
    background: var(--fill);
    color: inherit;
    font: inherit;
  }

  input,
  select {
    margin-bottom: 8px;
    border-radius: 10px;
  }

  button {
    border-radius: 22px;
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }

  .destructive {
    color: light-dark(#c0241a, #ff9d95);
  }
}

.system-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: grid;
  gap: 8px;
  max-width: 400px;
  margin: auto;
}

.system-banner {
  display: flex;

  button {
    display: grid;
    align-content: center;
    padding: 12px 16px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: start;
    cursor: pointer;
  }

  button:first-child {
    flex: 1;
  }
}

.system-map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background:
    linear-gradient(#8882 1px, transparent 0) 0 0 / 48px 48px,
    linear-gradient(90deg, #8882 1px, transparent 0) 0 0 / 48px 48px,
    light-dark(#e6ebe3, #20282b);
  color-scheme: light dark;
  overflow: clip;
  isolation: isolate;

  [role='button'] {
    position: absolute;
    cursor: pointer;
  }
}

.system-marker {
  width: max-content;
  translate: -50% -50%;
}

.system-pin {
  width: 22px;
  height: 22px;
  margin: -28px -12px;
  border: 1px solid white;
  border-radius: 50% 50% 0;
  background: currentcolor;
  rotate: 45deg;
}
