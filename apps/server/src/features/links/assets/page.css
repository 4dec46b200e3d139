/* Plain CSS with no recent features: the link opens on whatever phone it was sent to. */
:root {
  color-scheme: light dark;
  --ground: #f5f8fa;
  --card: #ffffff;
  --text: #10212e;
  --quiet: #4e6272;
  --line: #d9e2e9;
  --action: #0b4f7c;
  --on-action: #ffffff;
  --good: #17703f;
  --warn: #8a5200;
  --bad: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0c1720;
    --card: #15242f;
    --text: #eaf1f6;
    --quiet: #9fb2c1;
    --line: #2a3d4c;
    --action: #7dbdeb;
    --on-action: #0c1720;
    --good: #6fd39a;
    --warn: #f2a33a;
    --bad: #ff9a90;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 28rem;
  margin: auto;
  padding: 0 16px 24px;
  background: var(--ground);
  color: var(--text);
  font:
    1rem / 1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--action);
  font-size: 1.125rem;
  font-weight: 700;
}
header a {
  padding: 16px 0 16px 16px;
  color: var(--action);
  font-size: 0.875rem;
  font-weight: 500;
}
h1,
h2 {
  font-size: 1.125rem;
}
hr {
  width: calc(100% + 32px);
  margin: 0 -16px;
  border: 0;
  border-top: 2px dashed var(--line);
}
dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
dd,
.pier,
.lead {
  font-weight: 600;
}
#body,
.card {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
}
.card {
  gap: 16px;
  padding: 16px;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
.band {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  margin: -16px -16px 0;
  padding: 12px 16px;
  background: var(--action);
  color: var(--on-action);
  font-size: 1.125rem;
  font-weight: 700;
}
.void .band {
  background: var(--line);
  color: var(--text);
}
.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
}
.lead {
  color: var(--action);
  font-size: 1.25rem;
}
.note,
.empty {
  text-align: center;
}
.empty {
  padding: 32px 16px;
}
.code {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-weight: 600;
  letter-spacing: 1.5px;
}
.code img {
  max-width: 100%;
  height: auto;
  border-radius: 12px;
}
.badge {
  color: var(--good);
  letter-spacing: 0;
}
.banner {
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 1px solid var(--tone);
  border-left-width: 6px;
  border-radius: 12px;
  background: var(--card);
}
.banner strong {
  color: var(--tone);
  font-size: 1.125rem;
}
.info {
  --tone: var(--action);
}
.good {
  --tone: var(--good);
}
.warn {
  --tone: var(--warn);
}
.bad {
  --tone: var(--bad);
}
.journey {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 12px;
}
.journey > :last-child {
  text-align: right;
}
.time {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
}
.water {
  grid-column: 1 / -1;
  width: 100%;
  height: 28px;
  fill: none;
  stroke: var(--action);
  stroke-width: 2;
}
.water svg {
  overflow: visible;
  stroke: none;
}
.water circle {
  fill: var(--action);
}
.water svg path {
  fill: var(--on-action);
}
.button {
  padding: 12px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  color: var(--action);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.void .time,
.void .pier {
  color: var(--quiet);
}
