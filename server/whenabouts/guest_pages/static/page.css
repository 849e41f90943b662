/* The values are those of the app's constants/theme.ts. */
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url(inter-500.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(inter-600.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(inter-700.woff2);
}

:root {
  --page: #f4f7fb;
  --card: #fff;
  --subtle: #e9eef5;
  --border: #cbd5e1;
  --text: #1e293b;
  --secondary: #475569;
  --muted: #5b6b82;
  --blue: #2563eb;
  --primary: #1d4ed8;
  --primary-tint: #eaf1ff;
  --success: #15803d;
  --success-tint: #e3f8ea;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --error: #b91c1c;
  --error-tint: #fee2e2;
  --accent: #6d28d9;
  --accent-tint: #f1ebff;
  scroll-padding-bottom: 6rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1e293b;
    --subtle: #334155;
    --border: #475569;
    --text: #f1f5f9;
    --secondary: #cbd5e1;
    --muted: #a3b1c6;
    --primary: #93c5fd;
    --primary-tint: #1b2f57;
    --success: #4ade80;
    --success-tint: #143524;
    --warning: #fcd34d;
    --warning-tint: #3b2f0b;
    --error: #fca5a5;
    --error-tint: #451a1a;
    --accent: #c4b5fd;
    --accent-tint: #2e2359;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  font: inherit;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  max-width: 30rem;
  margin: auto;
  background: var(--page);
  color: var(--text);
  font:
    500 0.9375rem/1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-tap-highlight-color: transparent;
}
main,
.options,
.field,
.confirmation,
#reply {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
}
main {
  padding: 0 20px 24px;
  margin-bottom: auto;
}
h1 {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.5px;
}
h1.long {
  font-size: 1.25rem;
  letter-spacing: -0.2px;
}
h2,
strong,
.brand,
.button {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.375;
}
small,
.promotion,
.zone,
.field label {
  font-size: 0.8125rem;
  line-height: 1.4;
}
small,
.promotion {
  color: var(--muted);
}
svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.brand,
.host,
.row,
.option,
.zone,
.button,
.section-heading {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand {
  gap: 8px;
  padding: 16px 20px;
}

.hero {
  display: grid;
  gap: 4px;
  padding: 20px;
  border-radius: 20px;
  color: #fff;
  background:
    radial-gradient(circle at right 110px top 0, #ffffff14 75px, #0000 76px),
    radial-gradient(circle at right 35px top 30px, #ffffff14 75px, #0000 76px),
    linear-gradient(135deg, #2563eb, #5b3fe0) #2563eb;
}
.host {
  gap: 8px;
  margin-bottom: 4px;
}
.centered {
  justify-items: center;
  padding-block: 24px;
  text-align: center;
}
.label,
.tile {
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.when {
  display: grid;
  font-size: 1rem;
}
.hero .zone {
  color: inherit;
  font-weight: 500;
}

.avatar,
.circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
}
.avatar {
  width: 28px;
  height: 28px;
  font-size: 12px;
  font-weight: 700;
}
.avatars {
  display: flex;
  margin: 12px 0 8px 8px;
}
.avatars .avatar {
  width: 44px;
  height: 44px;
  margin-left: -8px;
  border: 2px solid #4650e5;
  font-size: 16px;
}
.badge,
.status .circle {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
}
.badge {
  background: #fff;
  color: #2563eb;
  animation: appear 250ms ease-out;
}
.badge.is-attending {
  color: #15803d;
}
.badge svg,
.status .circle svg {
  width: 28px;
  height: 28px;
}

.card {
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 2px #0f172a0f;
}
.row {
  padding: 12px 16px;
}
.row + .row {
  border-top: 1px solid var(--subtle);
}
.text {
  display: grid;
  flex: 1;
  gap: 2px;
}
.status {
  display: grid;
  gap: 8px;
  padding: 28px 20px;
  text-align: center;
  color: var(--secondary);
}
.status .circle {
  justify-self: center;
}
.status :is(h1, h2) {
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.2px;
}
.status .button {
  margin-top: 12px;
}
.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
}

.section-heading {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
  margin-top: 4px;
}
.zone {
  gap: 4px;
  color: var(--primary);
  font-weight: 600;
}
.zone svg {
  width: 14px;
  height: 14px;
}
.options {
  gap: 8px;
}
.option {
  padding: 8px 14px 8px 8px;
  border: 2px solid #0000;
  cursor: pointer;
  transition: 150ms;
}
.option:has(:checked) {
  border-color: var(--blue);
  background: var(--primary-tint);
}
.tally::before {
  content: ' ·';
}
.tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 4em;
  height: 4.25em;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  text-align: center;
  transition: 150ms;
}
.tile :last-child {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: 0;
}
.option:has(:checked) .tile {
  background: var(--blue);
  color: #fff;
}
.option input {
  display: grid;
  flex: none;
  place-content: center;
  width: 26px;
  height: 26px;
  border: 2px solid var(--muted);
  border-radius: 50%;
  appearance: none;
  cursor: inherit;
}
.option :checked {
  border-color: var(--blue);
  background: var(--blue);
}
.option :checked::after {
  content: '';
  width: 5px;
  height: 10px;
  margin-top: -2px;
  border: solid #fff;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
.picked > svg {
  color: var(--success);
}

.field {
  gap: 6px;
  margin-top: 4px;
}
.field label {
  color: var(--secondary);
  font-weight: 600;
}
#name {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font-size: 1rem;
}
#name[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
::placeholder {
  color: var(--muted);
}
.field-error {
  color: var(--error);
}
summary {
  padding: 11px;
  color: var(--secondary);
  font-weight: 600;
  text-align: center;
  text-decoration: underline;
  text-underline-offset: 3px;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
.confirmation {
  padding: 16px;
  color: var(--secondary);
}
.promotion {
  display: grid;
  justify-items: center;
  margin-top: 4px;
  text-align: center;
}
.promotion a {
  margin-top: -10px;
  padding: 13px;
}

.button {
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 48px;
  padding: 8px;
  border: 0;
  border-radius: 12px;
  background: var(--blue);
  color: #fff;
  overflow-wrap: normal;
  cursor: pointer;
  transition: 150ms;
}
:is(.button, .option, summary):active {
  scale: 0.98;
  opacity: 0.85;
}
footer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-direction: row-reverse;
  gap: 12px;
  padding: 12px 20px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--subtle);
  background: var(--card);
}
footer .button {
  flex: 2;
}
footer .neutral {
  flex: 1 0 6.5rem;
  max-width: 40%;
}

.neutral {
  background: var(--subtle);
  color: var(--text);
}
.primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.error {
  background: var(--error-tint);
  color: var(--error);
}
.accent {
  background: var(--accent-tint);
  color: var(--accent);
}
.tint-0 {
  background: #dbeafe;
  color: #1e40af;
}
.tint-1 {
  background: #dcfce7;
  color: #166534;
}
.tint-2 {
  background: #ede9fe;
  color: #5b21b6;
}
.tint-3 {
  background: #fce7f3;
  color: #9d174d;
}
.tint-4 {
  background: #cffafe;
  color: #155e75;
}
.tint-5 {
  background: #e6f5d0;
  color: #3f6212;
}

.pulse {
  animation: appear 900ms ease-in-out infinite alternate;
}
@keyframes appear {
  from {
    scale: 0.8;
  }
}

@media (max-width: 23.4rem) {
  .tally {
    display: block;
  }
  .tally::before {
    content: none;
  }
}

@media (min-width: 40rem) {
  body {
    min-height: 0;
    padding-top: 24px;
  }
  footer {
    bottom: 12px;
    margin: 0 20px 24px;
    padding: 12px;
    border: 0;
    border-radius: 16px;
    box-shadow: 0 2px 12px #0f172a1a;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
