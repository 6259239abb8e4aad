.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  padding: 20px 24px;
  overflow: auto;
  background: radial-gradient(circle at 50% 40%, #2b2a2e, #14171d 65%);
  color: #f4f6f9;
  color-scheme: dark;
  font:
    13px/18px PlusJakartaSans_500Medium,
    system-ui,
    sans-serif;
}

.workbench :is(h1, h2, p) {
  margin: 0;
}

.workbench h1 {
  margin-bottom: 6px;
  font:
    22px/28px Sora_700Bold,
    system-ui,
    sans-serif;
  letter-spacing: -0.5px;
}

.workbench h2 {
  color: #9aa4b2;
  font:
    12px/16px PlusJakartaSans_600SemiBold,
    system-ui,
    sans-serif;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

.workbench p {
  color: #9aa4b2;
}

.workbench strong {
  color: #f4f6f9;
  font-family: PlusJakartaSans_700Bold, system-ui, sans-serif;
  font-weight: normal;
}

.workbench :where(button, select, .button-row a) {
  padding: 7px 11px;
  border: 1px solid #2e3644;
  border-radius: 10px;
  background: #161c26;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.workbench :is(button:enabled, .button-row a):hover {
  border-color: #566070;
}

.workbench button:disabled {
  opacity: 0.4;
  cursor: default;
}

.panel {
  display: flex;
  flex: 0 1 320px;
  flex-direction: column;
  gap: 14px;
  min-width: 290px;
  margin-block: auto;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px;
  border: 1px solid rgb(255 255 255 / 7%);
  border-radius: 18px;
  background: #0d1119;
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}

.button-row {
  display: flex;
  gap: 8px;
  text-align: center;
  white-space: nowrap;
}

.button-row > * {
  flex: auto;
}

.segmented {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: #161c26;
}

.workbench .segmented button {
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  color: #c5cbd4;
}

.workbench .segmented [aria-pressed='true'] {
  background: #2c2223;
  color: #ff8a33;
}

.workbench .switch {
  width: 42px;
  height: 24px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 9.5px) left / 24px no-repeat #2e3644;
  transition: background 150ms;
}

.workbench .switch[aria-checked='true'] {
  background-color: #ff6b00;
  background-position: right;
}

.panel output {
  color: #9aa4b2;
}

.panel .indicator {
  padding: 3px 10px;
  border-radius: 12px;
  background: #161c26;
}

.panel .indicator.is-on {
  background: rgb(74 222 128 / 14%);
  color: #4ade80;
}

.handoff {
  overflow-wrap: anywhere;
}

.login {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.login > div {
  display: grid;
}

.login :is(span, output) {
  color: #9aa4b2;
  user-select: all;
}

.panel .login output {
  color: #ff8a33;
  font:
    17px/22px PlusJakartaSans_700Bold,
    monospace;
  letter-spacing: 1px;
}

.gps-map {
  position: relative;
  height: 220px;
  overflow: hidden;
  border-radius: 10px;
}

.gps-dot {
  position: absolute;
  inset: 0;
  width: 12px;
  height: 12px;
  margin: auto;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #60a5fa;
  box-shadow: 0 0 0 12px rgb(96 165 250 / 20%);
  pointer-events: none;
}

.phone-frame {
  position: relative;
  flex: none;
  height: calc(100% - 16px);
  margin-block: auto;
  overflow: hidden;
  border-radius: 44px;
  box-shadow:
    0 0 0 8px #05070a,
    0 0 0 10px #3a4252,
    0 30px 80px rgb(0 0 0 / 60%);
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 32px;
  font:
    15px PlusJakartaSans_700Bold,
    system-ui,
    sans-serif;
  pointer-events: none;
}

.status-bar span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.home-bar {
  position: absolute;
  bottom: 7px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 96px 16px 48px;
  background: linear-gradient(160deg, #1c2b45, #0a0e14);
  text-align: center;
}

.workbench .notification {
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border: 0;
  border-radius: 18px;
  background: rgb(255 255 255 / 12%);
  text-align: left;
}

.workbench .return-button {
  height: 52px;
  margin-top: auto;
  border: 0;
  background: #ff6b00;
  color: #0a0d12;
  font:
    15px PlusJakartaSans_700Bold,
    system-ui,
    sans-serif;
}
