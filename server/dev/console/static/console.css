:root {
  color-scheme: light dark;
  --page: light-dark(#f4f7fb, #0f172a);
  --card: light-dark(#ffffff, #1e293b);
  --subtle: light-dark(#e9eef5, #334155);
  --border: light-dark(#cbd5e1, #475569);
  --text: light-dark(#1e293b, #f1f5f9);
  --muted: light-dark(#5b6b82, #a3b1c6);
  --button: #2563eb;
  --on-button: #ffffff;
  --blue: light-dark(#1d4ed8, #93c5fd);
  --blue-tint: light-dark(#eaf1ff, #1b2f57);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 15px/22px Inter,
    system-ui,
    sans-serif;
}
h1 {
  font-size: 28px;
  line-height: 36px;
  letter-spacing: -0.02em;
}
a {
  color: var(--blue);
}
code {
  padding: 2px 6px;
  border-radius: 8px;
  background: var(--blue-tint);
  color: var(--blue);
  font: inherit;
}
button,
input {
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  font: inherit;
}
button {
  padding: 0 16px;
  background: none;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
input {
  flex: 1;
  min-width: 0;
  padding: 0 12px;
  border: 1px solid var(--border);
  background: var(--card);
}
input::placeholder {
  color: var(--muted);
}
:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: -2px;
}
.primary {
  background: var(--button);
  color: var(--on-button);
}
.secondary {
  background: var(--blue-tint);
  color: var(--blue);
}
.card {
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 3px #0f172a14;
}
.label {
  color: var(--blue);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.muted {
  color: var(--muted);
}
.error {
  padding: 8px 16px;
  background: light-dark(#fee2e2, #451a1a);
  color: light-dark(#b91c1c, #fca5a5);
}

.sms {
  background: light-dark(#e3f8ea, #143524);
  color: light-dark(#15803d, #4ade80);
}
.slack {
  background: light-dark(#f1ebff, #2e2359);
  color: light-dark(#6d28d9, #c4b5fd);
}
.discord {
  background: var(--blue-tint);
  color: var(--blue);
}
.mail {
  background: var(--subtle);
  color: var(--text);
}
.avatar {
  display: grid;
  flex: none;
  width: 40px;
  height: 40px;
  place-items: center;
  border-radius: 50%;
  font-weight: 700;
}
.badge {
  flex: none;
  padding: 0 6px;
  border-radius: 8px;
  font-size: 11px;
  font-weight: 700;
  line-height: 18px;
}

.thread {
  display: flex;
  width: 100%;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  border-radius: 0;
  text-align: left;
}
.thread + .thread {
  border-top: 1px solid var(--subtle);
}
.thread:hover,
.thread[aria-pressed="true"] {
  background: color-mix(in srgb, var(--subtle) 45%, transparent);
}
.thread[aria-pressed="true"] {
  box-shadow: inset 3px 0 var(--button);
}
.thread-text {
  display: grid;
  flex: 1;
  min-width: 0;
}
.thread-heading {
  display: flex;
  min-width: 0;
  align-items: center;
  gap: 8px;
}
.thread-name,
.thread-detail {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thread-name {
  font-size: 16px;
  font-weight: 600;
}
.thread-detail {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
  line-height: 18px;
}
.unread {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--blue);
}

.console {
  display: grid;
  height: 100dvh;
  grid-template: minmax(0, 1fr) / 360px minmax(0, 1fr);
}
.console form {
  display: flex;
  gap: 8px;
}
nav {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
}
#threads {
  overflow-y: auto;
}
main {
  display: grid;
}
#chats {
  display: flex;
  min-height: 0;
  gap: 12px;
  padding: 20px 20px 20px 0;
  overflow-x: auto;
}
#chats:empty,
#chats:not(:empty) + #introduction {
  display: none;
}
#introduction {
  display: grid;
  max-width: 520px;
  gap: 12px;
  margin: 20px;
  padding: 24px;
  place-self: center;
}
#introduction ol {
  display: grid;
  gap: 12px;
  padding-left: 20px;
}

.chat {
  display: flex;
  flex: 1 0 320px;
  min-width: 0;
  max-width: 520px;
  flex-direction: column;
}
.chat header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 4px 12px 16px;
  border-bottom: 1px solid var(--subtle);
}
.chat form {
  padding: 12px;
  border-top: 1px solid var(--subtle);
}
.close {
  color: var(--muted);
  font-size: 24px;
  font-weight: 400;
}
.messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  overflow-y: auto;
}
.messages:empty::before {
  margin: auto;
  color: var(--muted);
  content: "No messages yet";
}
.message {
  display: grid;
  max-width: 88%;
  align-self: start;
  justify-items: start;
}
.message p {
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--subtle);
  font-weight: 400;
  font-size: 14px;
  line-height: 20px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.message time {
  padding: 0 4px;
  color: var(--muted);
  font-size: 11px;
}
.message.inbound {
  align-self: end;
  justify-items: end;
}
.message.inbound p {
  border-radius: 16px 16px 4px;
  background: var(--button);
  color: var(--on-button);
}
.message.inbound a {
  color: inherit;
}

.consent form {
  display: grid;
  max-width: 420px;
  gap: 4px;
  margin: auto;
  padding: 48px 20px;
}
.consent .card {
  margin: 16px 0 12px;
  overflow: hidden;
}

@media (max-width: 720px) {
  .console {
    height: auto;
    grid-template: auto auto / minmax(0, 1fr);
  }
  #threads {
    max-height: 40dvh;
  }
  #chats {
    height: 90dvh;
    padding: 0 20px 20px;
  }
  #introduction {
    margin-top: 0;
  }
}
