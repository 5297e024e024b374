.preview {
  --page: #e8eaf6;
  --bezel: #1b2132;
  --card: #fff;
  --track: #eef0f8;
  --selected: #fff;
  --text: #1b2132;
  --muted: #586177;
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

.preview[data-color-scheme='dark'] {
  --page: #05060a;
  --bezel: #323950;
  --card: #181c28;
  --track: #232939;
  --selected: #3c445e;
  --text: #f2f4fb;
  --muted: #a3acc2;
}

.screen {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  background: var(--bezel);
}

.screen.framed {
  border-radius: 46px;
  box-shadow:
    0 0 0 8px var(--bezel),
    0 24px 60px rgb(13 16 24 / 25%);
}

/* A phone draws neither focus outlines on inputs nor permanent scroll bars. */
.screen :is(input, textarea) {
  outline: none;
}

.screen * {
  scrollbar-width: none;
}

.system-bars,
.system-bars > * {
  position: absolute;
  pointer-events: none;
}

.system-bars {
  inset: 0;
}

.status-bar,
.home-bar {
  backdrop-filter: grayscale(1) brightness(1.2) invert(1) contrast(100)
    contrast(0.9);
}

.status-bar {
  width: 100%;
  mask-size: 100% 100%;
}

.camera-cutout {
  top: 11px;
  left: calc(50% - 56px);
  width: 112px;
  height: 33px;
  border-radius: 17px;
  background: #05060a;
}

.home-bar {
  bottom: 7px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.control-panel {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 12px;
  width: 340px;
  height: min(860px, 100vh - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
  color: var(--text);
  font: 13px/18px Inter-Regular;
}

@media (min-width: 1180px) {
  .control-panel {
    width: 692px;
  }
}

.control-column {
  display: grid;
  flex: 1 1 300px;
  align-content: start;
  gap: 12px;
}

.control-panel section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}

.control-panel :is(h2, p, pre, ul) {
  margin: 0;
  padding: 0;
}

.control-panel h2 {
  font: 15px/20px Inter-SemiBold;
}

.control-panel p,
.option-row > span {
  color: var(--muted);
}

.control-panel ul {
  display: grid;
  gap: 10px;
  list-style: none;
}

.control-panel pre {
  padding: 8px 10px;
  border-radius: 7px;
  background: var(--track);
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.control-panel :is(code, summary) {
  font-family: Inter-SemiBold;
}

.control-panel code {
  user-select: all;
}

.item-heading {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
}

.option-row {
  display: grid;
  gap: 3px;
}

.options {
  display: flex;
  padding: 3px;
  border-radius: 9px;
  background: var(--track);
}

.options label {
  position: relative;
  flex: 1;
  padding: 4px 0;
  border-radius: 7px;
  color: var(--muted);
  font-family: Inter-SemiBold;
  text-align: center;
}

.options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: 7px;
  appearance: none;
  cursor: pointer;
}

.options label:has(:checked) {
  background: var(--selected);
  box-shadow: 0 1px 3px rgb(13 16 24 / 15%);
  color: var(--text);
}
