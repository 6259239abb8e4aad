/* react-native-safe-area-context measures this element's padding, which a desktop browser leaves at zero. */
.phone body > div[style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

/* A phone draws no scrollbar gutter and no focus ring around a text field. */
.phone * {
  scrollbar-width: none;
}

.phone input,
.phone textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
.phone textarea {
  field-sizing: content;
}

.phone {
  color-scheme: light dark;
}

.system-dialog {
  outline: none;
  width: 270px;
  padding: 20px 16px 8px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#f2f2f2, #2a2a2c);
  font:
    16px/21px PlusJakartaSans_600SemiBold,
    sans-serif;
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 0;
}

.system-dialog form > :not(button) {
  grid-column: 1 / -1;
  margin: 0;
  font: inherit;
}

.system-dialog input {
  padding: 10px;
}

.system-dialog button {
  height: 44px;
  border: 0;
  background: none;
  color: light-dark(#0a63d6, #5aa9ff);
  font: inherit;
  cursor: pointer;
}
