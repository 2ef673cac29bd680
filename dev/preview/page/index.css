@import './base.css';

main,
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
aside,
.status-bar {
  display: none;
}

@media (min-width: 800px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#e3e8f1, #080a11);
  }
  main {
    position: relative;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    overflow: clip;
    border-radius: 44px;
    background: var(--surface);
    box-shadow:
      0 0 0 6px light-dark(#161a22, #343c50),
      0 24px 60px #161a2240;
  }
  .status-bar {
    position: absolute;
    inset: 18px 30px auto;
    display: flex;
    justify-content: space-between;
    font: 15px Geist-SemiBold;
    pointer-events: none;
    span {
      font: 18px MaterialDesignIcons;
    }
  }
  .home-bar {
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
    pointer-events: none;
  }
  aside {
    display: grid;
    gap: 10px;
    width: 340px;
    max-height: 100dvh;
    overflow-y: auto;
    color: var(--text-muted);
  }
}

h1,
h2,
p {
  margin: 0;
}
h1 {
  color: var(--text);
  font: 22px Geist-SemiBold;
}
h2 {
  margin-bottom: 6px;
  color: var(--text);
  font: 15px Geist-SemiBold;
}
section {
  padding: 14px;
  border-radius: 18px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 3px 0;
}
code,
select,
button {
  color: var(--text);
  font: 14px Geist-Medium;
}
code {
  user-select: all;
}
select,
button {
  height: 30px;
  padding: 0 8px;
  border: 0;
  border-radius: 9px;
  background: var(--surface-muted);
  cursor: pointer;
}
select {
  width: 200px;
}
button:active {
  opacity: 0.6;
}
.faults {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  padding-top: 3px;
  p {
    grid-column: span 2;
    font-size: 13px;
  }
}
